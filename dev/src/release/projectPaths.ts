import path from 'node:path';

export const repositoryDirectory = path.resolve(import.meta.dirname, '../../..');
export const mobileDirectory = path.join(repositoryDirectory, 'mobile');
export const nodeModulesDirectory = path.join(repositoryDirectory, 'node_modules');
export const buildDirectory = path.join(repositoryDirectory, 'build');

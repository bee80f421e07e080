import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findAssetErrors } from './nativeAssets';
import { mobileDirectory } from './projectPaths';

const projectPaths = [
  'android/app/build.gradle',
  'android/app/src',
  'assets',
  'ios/Sivitas',
  'ios/Sivitas.xcodeproj',
];

function copyNativeProjects(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sivitas-native-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const relativePath of projectPaths) {
    cpSync(path.join(mobileDirectory, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
  return directory;
}

describe('findAssetErrors', () => {
  it('returns no error for the committed projects', () => {
    expect(findAssetErrors(mobileDirectory)).toEqual([]);
  });

  it.each([
    ['android/app/src/main/res/drawable/kawung_mark.xml', '@drawable/kawung_mark'],
    ['assets/fonts/PlusJakartaSans-Bold.ttf', 'PlusJakartaSans-Bold.ttf'],
    ['ios/Sivitas/Images.xcassets/AppIcon.appiconset/icon-1024.png', 'icon-1024.png'],
    ['ios/Sivitas/BootSplash.storyboard', 'Launch screen resource BootSplash'],
    ['ios/Sivitas/Colors.xcassets', 'BootSplashBackground'],
  ])('reports a deleted %s', (relativePath, expectedText) => {
    const directory = copyNativeProjects();
    rmSync(path.join(directory, relativePath), { recursive: true });

    expect(findAssetErrors(directory)).toContainEqual(expect.stringContaining(expectedText));
  });

  it('reports a font that iOS does not register', () => {
    const directory = copyNativeProjects();
    writeFileSync(path.join(directory, 'assets/fonts/Added.ttf'), '');

    expect(findAssetErrors(directory)).toEqual(['Font Added.ttf is not in UIAppFonts']);
  });

  it('reports a build.gradle that packages no fonts', () => {
    const directory = copyNativeProjects();
    writeFileSync(path.join(directory, 'android/app/build.gradle'), '');

    expect(findAssetErrors(directory)).toEqual([expect.stringContaining('assets.srcDir')]);
  });
});

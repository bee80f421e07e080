import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { nodeModulesDirectory } from './projectPaths';

// This package's Gradle script and podspec copy its font into the app.
const iconFontDirectory = path.join(
  nodeModulesDirectory,
  '@react-native-vector-icons/material-design-icons/fonts',
);

/** Returns one error for each font, icon or splash file that a native project names but lacks. */
export function findAssetErrors(mobileDirectory: string): string[] {
  const iosDirectory = path.join(mobileDirectory, 'ios');
  return [
    ...findAndroidResourceErrors(path.join(mobileDirectory, 'android/app/src/main')),
    ...findAndroidFontErrors(path.join(mobileDirectory, 'android/app')),
    ...findXcodeReferenceErrors(iosDirectory),
    ...findAssetCatalogErrors(path.join(iosDirectory, 'Sivitas')),
    ...findLaunchScreenErrors(path.join(iosDirectory, 'Sivitas')),
    ...findIosFontErrors(iosDirectory, path.join(mobileDirectory, 'assets/fonts')),
  ];
}

function findAndroidResourceErrors(mainDirectory: string): string[] {
  const filePaths = listPaths(mainDirectory);
  const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));

  return ['color', 'drawable', 'mipmap', 'string', 'style', 'xml'].flatMap(type => {
    const definedNames = [
      ...xmlPaths.flatMap(xmlPath => readMatches(xmlPath, `<${type} name="(\\w+)"`)),
      ...filePaths
        .filter(filePath => path.basename(path.dirname(filePath)).startsWith(type))
        .map(filePath => path.parse(filePath).name),
    ];
    return xmlPaths
      .flatMap(xmlPath => readMatches(xmlPath, `[">]@${type}/(\\w+)`))
      .filter(name => !definedNames.includes(name) && !isAppCompatResource(name))
      .map(name => `Android resource @${type}/${name} is not defined`);
  });
}

function isAppCompatResource(name: string): boolean {
  return name.startsWith('abc_');
}

function findAndroidFontErrors(appDirectory: string): string[] {
  const hasFonts = readMatches(
    path.join(appDirectory, 'build.gradle'),
    /assets\.srcDir "(.+)"/,
  ).some(assetDirectory => existsSync(path.join(appDirectory, assetDirectory, 'fonts')));
  return hasFonts ? [] : ['build.gradle has no assets.srcDir that contains fonts/'];
}

function findXcodeReferenceErrors(iosDirectory: string): string[] {
  return readMatches(getXcodeProjectPath(iosDirectory), /path = "?((?:Sivitas|\.\.)\/[^";]+)/)
    .filter(reference => !existsSync(path.join(iosDirectory, reference)))
    .map(reference => `Xcode file reference ${reference} does not exist`);
}

function findAssetCatalogErrors(targetDirectory: string): string[] {
  return listPaths(targetDirectory)
    .filter(filePath => path.basename(filePath) === 'Contents.json')
    .flatMap(contentsPath =>
      readMatches(contentsPath, /"filename" ?: "(.+)"/).filter(
        fileName => !existsSync(path.join(path.dirname(contentsPath), fileName)),
      ),
    )
    .map(fileName => `Asset catalog image ${fileName} does not exist`);
}

function findLaunchScreenErrors(targetDirectory: string): string[] {
  const filePaths = listPaths(targetDirectory);
  const definedNames = filePaths.map(filePath => path.parse(filePath).name);
  const referencedNames = [
    ...readPlistStrings(path.join(targetDirectory, 'Info.plist'), 'UILaunchStoryboardName'),
    ...filePaths
      .filter(filePath => filePath.endsWith('.storyboard'))
      .flatMap(filePath => readMatches(filePath, /<(?:image|namedColor) name="([^"]+)"/)),
  ];
  return referencedNames
    .filter(name => !definedNames.includes(name))
    .map(name => `Launch screen resource ${name} does not exist`);
}

function findIosFontErrors(iosDirectory: string, fontDirectory: string): string[] {
  const registeredFonts = readPlistStrings(
    path.join(iosDirectory, 'Sivitas/Info.plist'),
    'UIAppFonts',
  );
  const copiedFonts = [
    ...listFonts(iconFontDirectory),
    ...readMatches(getXcodeProjectPath(iosDirectory), /(\S+\.ttf) in Resources \*\/,/),
  ];
  return [
    ...[...listFonts(fontDirectory), ...listFonts(iconFontDirectory)]
      .filter(font => !registeredFonts.includes(font))
      .map(font => `Font ${font} is not in UIAppFonts`),
    ...registeredFonts
      .filter(font => !copiedFonts.includes(font))
      .map(font => `Font ${font} is not in the Xcode Resources phase`),
  ];
}

function getXcodeProjectPath(iosDirectory: string): string {
  return path.join(iosDirectory, 'Sivitas.xcodeproj/project.pbxproj');
}

function listFonts(directory: string): string[] {
  return readdirSync(directory).filter(fileName => fileName.endsWith('.ttf'));
}

function listPaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(relativePath =>
    path.join(directory, relativePath),
  );
}

/** Returns the string, or the array of strings, that a property list stores under `key`. */
function readPlistStrings(plistPath: string, key: string): string[] {
  return readMatches(plistPath, `<key>${key}</key>([^]*?)(?:<key>|</dict>)`).flatMap(value =>
    extractMatches(value, /<string>(.+)<\/string>/),
  );
}

function readMatches(filePath: string, pattern: RegExp | string): string[] {
  return extractMatches(readFileSync(filePath, 'utf8'), pattern);
}

/** Returns the capture groups of every match of `pattern`. */
function extractMatches(text: string, pattern: RegExp | string): string[] {
  return [...text.matchAll(new RegExp(pattern, 'g'))].flatMap(match => match.slice(1));
}

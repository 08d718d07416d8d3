/** @jest-environment node */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PBXFileReference, type PBXBuildFile } from '@bacons/xcode';

import { appTarget, getBuildSettingValues, infoPlist, readPlist, xcodeProject } from './iosFiles';
import {
  findMatches,
  getAttributeValues,
  listFiles,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const podfile = readText('ios/Podfile');

function getFileNames(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles.map(({ props }) => path.basename(props.fileRef!.props.path!));
}

function listFileNames(directory: string, extension: string): string[] {
  return listFiles(directory, extension).map((filePath) => path.basename(filePath));
}

describe('Xcode project', () => {
  const resourceNames = getFileNames(appTarget.getResourcesBuildPhase().props.files);

  test('references only files that exist, apart from those that CocoaPods generates', () => {
    const filePaths = [...xcodeProject.values()]
      .filter(PBXFileReference.is)
      .filter(({ props }) => props.sourceTree === '<group>' && !props.path?.includes('Pods-'))
      .map((reference) => reference.getRealPath());

    expect(filePaths).toContain(resolvePath('ios/Keepby/Info.plist'));
    expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  test('compiles every Swift file', () => {
    const sourceNames = getFileNames(appTarget.getSourcesBuildPhase().props.files);
    expect(sourceNames.sort()).toEqual(listFileNames('ios/Keepby', '.swift').sort());
  });

  test('copies every text font', () => {
    const fontNames = resourceNames.filter((name) => name.endsWith('.ttf'));
    expect(fontNames.sort()).toEqual(listFileNames('assets/fonts', '.ttf').sort());
  });

  test('copies the privacy manifest', () => {
    expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
  });

  test('copies the launch storyboard that Info.plist names', () => {
    expect(resourceNames).toContain(`${infoPlist.UILaunchStoryboardName}.storyboard`);
  });

  test('targets iOS 15.5 in all four configurations and in the Podfile', () => {
    expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(Array(4).fill('15.5'));
    expect(findMatches(podfile, /^platform :ios, '(.+)'/gm)).toEqual(['15.5']);
  });

  test('has a scheme that references only the app target', () => {
    const scheme = readXmlElements('ios/Keepby.xcodeproj/xcshareddata/xcschemes/Keepby.xcscheme');
    const targetIds = getAttributeValues(scheme, 'BuildableReference', 'BlueprintIdentifier');
    expect(new Set(targetIds)).toEqual(new Set([appTarget.uuid]));
  });
});

describe('Info.plist', () => {
  test('registers the text fonts and the icon font', () => {
    const expectedNames = [
      ...listFileNames('assets/fonts', '.ttf'),
      ...listFileNames(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
        '.ttf',
      ),
    ];
    expect([...infoPlist.UIAppFonts].sort()).toEqual(expectedNames.sort());
  });

  test('names the scene delegate class that the app declares', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [className] = findMatches(readText('ios/Keepby/SceneDelegate.swift'), /^class (\w+)/gm);
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}` },
    ]);
  });

  test('has usage descriptions for only the camera and the photo library', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('receipt'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('receipt'),
    });
  });

  test('supports only portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('declares no non-exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

test('the Podfile enables only the camera permission handler', () => {
  expect(findMatches(podfile, /^setup_permissions\((.+)\)/gm)).toEqual(["['Camera']"]);
});

test('the privacy manifest declares the disk space API that react-native-fs references', () => {
  const manifest = readPlist<Record<string, unknown>>('ios/Keepby/PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

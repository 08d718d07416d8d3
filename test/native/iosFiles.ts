import { PBXNativeTarget, XCBuildConfiguration, XcodeProject } from '@bacons/xcode';
import * as plist from 'plist';

import { readText, resolvePath } from './projectFiles';

interface InfoPlist extends Record<string, unknown> {
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
  UIApplicationSceneManifest: {
    UISceneConfigurations: Record<string, { UISceneDelegateClassName: string }[]>;
  };
}

export function readPlist<Value>(filePath: string): Value {
  return plist.parse(readText(filePath)) as Value;
}

export const infoPlist = readPlist<InfoPlist>('ios/Keepby/Info.plist');

export const xcodeProject = XcodeProject.open(resolvePath('ios/Keepby.xcodeproj/project.pbxproj'));

export const appTarget = [...xcodeProject.values()].find(PBXNativeTarget.is)!;

/** Returns the value of `settingName` from each build configuration that sets it. */
export function getBuildSettingValues(settingName: string): string[] {
  return [...xcodeProject.values()]
    .filter(XCBuildConfiguration.is)
    .flatMap(({ props }) => Object.entries(props.buildSettings))
    .filter(([name]) => name === settingName)
    .map(([, value]) => String(value));
}

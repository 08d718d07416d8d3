/**
 * Renders assets/brand/mark.svg to every PNG icon of both native projects.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

interface Icon {
  filePath: string;
  sizePx: number;
  cornerRadiusPercent: number;
}

interface IconSet {
  images: { filename: string; size: string; scale: string }[];
}

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const IOS_ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Keepby/Images.xcassets');
const ANDROID_RES_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const ANDROID_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_LOGO_SIZE_PT = 96;
const TILE_RADIUS_PERCENT = 23;

/** iOS masks app icons itself, and App Store Connect rejects one with an alpha channel. */
function listIosAppIcons(): Icon[] {
  const directory = path.join(IOS_ASSETS_DIRECTORY, 'AppIcon.appiconset');
  const iconSet: IconSet = JSON.parse(readFileSync(path.join(directory, 'Contents.json'), 'utf8'));
  return iconSet.images.map(({ filename, size, scale }) => ({
    filePath: path.join(directory, filename),
    sizePx: parseFloat(size) * parseFloat(scale),
    cornerRadiusPercent: 0,
  }));
}

function listIosLaunchLogos(): Icon[] {
  return [1, 2, 3].map((scale) => ({
    filePath: path.join(IOS_ASSETS_DIRECTORY, `LaunchLogo.imageset/logo@${scale}x.png`),
    sizePx: LAUNCH_LOGO_SIZE_PT * scale,
    cornerRadiusPercent: TILE_RADIUS_PERCENT,
  }));
}

/** Only Android 7 uses these. Later versions use the vector drawables. */
function listAndroidLegacyIcons(): Icon[] {
  return Object.entries(ANDROID_ICON_SIZES_PX).flatMap(([density, sizePx]) => {
    const directory = path.join(ANDROID_RES_DIRECTORY, `mipmap-${density}`);
    return [
      {
        filePath: path.join(directory, 'ic_launcher.png'),
        sizePx,
        cornerRadiusPercent: TILE_RADIUS_PERCENT,
      },
      { filePath: path.join(directory, 'ic_launcher_round.png'), sizePx, cornerRadiusPercent: 50 },
    ];
  });
}

async function renderIcons(icons: Icon[]): Promise<void> {
  const markSvg = readFileSync(path.join(ROOT_DIRECTORY, 'assets/brand/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { filePath, sizePx, cornerRadiusPercent } of icons) {
      const css = `body { margin: 0 } svg { display: block; border-radius: ${cornerRadiusPercent}% }`;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<!doctype html><style>${css}</style>${markSvg}`);
      await page.screenshot({ path: filePath, omitBackground: cornerRadiusPercent > 0 });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons([...listIosAppIcons(), ...listIosLaunchLogos(), ...listAndroidLegacyIcons()]);

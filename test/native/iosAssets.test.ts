/** @jest-environment node */
import { existsSync, readFileSync } from 'node:fs';

import { getAttributeValues, readJson, readXmlElements, resolvePath } from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Keepby/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

interface ImageSet {
  images: { filename: string; size: string; scale: string }[];
}

/** Reads the IHDR chunk, which has a fixed offset. */
function readPngHeader(filePath: string): { width: number; height: number; colorType: number } {
  const bytes = readFileSync(resolvePath(CATALOG_DIRECTORY, filePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  };
}

function listImages(setName: string): ImageSet['images'] {
  return readJson<ImageSet>(`${CATALOG_DIRECTORY}/${setName}/Contents.json`).images;
}

describe.each(listImages('AppIcon.appiconset'))('app icon $filename', (image) => {
  const filePath = `AppIcon.appiconset/${image.filename}`;

  test('has the declared size', () => {
    const sizePx = parseFloat(image.size) * parseFloat(image.scale);
    expect(readPngHeader(filePath)).toMatchObject({ width: sizePx, height: sizePx });
  });

  test('has no alpha channel', () => {
    expect(readPngHeader(filePath).colorType).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('launch storyboard', () => {
  const storyboard = readXmlElements('ios/Keepby/LaunchScreen.storyboard');

  test('shows an image that exists at three scales', () => {
    const setName = `${getAttributeValues(storyboard, 'imageView', 'image')[0]}.imageset`;
    const existingImages = listImages(setName).filter(({ filename }) =>
      existsSync(resolvePath(CATALOG_DIRECTORY, setName, filename)),
    );
    expect(existingImages.map(({ scale }) => scale)).toEqual(['1x', '2x', '3x']);
  });

  test('has the background #F7F6F1 in light mode and #0F1412 in dark mode', () => {
    const [colorName] = getAttributeValues(storyboard, 'color', 'name');
    expect(readJson(`${CATALOG_DIRECTORY}/${colorName}.colorset/Contents.json`)).toMatchObject({
      colors: [
        { color: { components: { red: '0xF7', green: '0xF6', blue: '0xF1' } } },
        {
          appearances: [{ appearance: 'luminosity', value: 'dark' }],
          color: { components: { red: '0x0F', green: '0x14', blue: '0x12' } },
        },
      ],
    });
  });
});

import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import RNFS from 'react-native-fs';

import type { Ocr } from '@/services/files';

import { getFileUri, resolvePath } from './fileSystem';

/** Orders by `top`, then `left`. A line without a frame comes last. */
function compareLinePositions({ frame: first }: TextLine, { frame: second }: TextLine): number {
  if (!first || !second) return Number(!first) - Number(!second);
  return first.top - second.top || first.left - second.left;
}

export function createOcr(): Ocr {
  return {
    async recognizeText(photo) {
      // iOS raises a native exception for an unreadable image. `stat` rejects for an absent file.
      const { size } = await RNFS.stat(resolvePath(photo));
      if (size === 0) throw new Error(`photo is empty: ${photo.path}`);

      const { blocks } = await TextRecognition.recognize(getFileUri(photo));
      return blocks
        .flatMap((block) => block.lines)
        .sort(compareLinePositions)
        .map((line) => line.text)
        .join('\n');
    },
  };
}

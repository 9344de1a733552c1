import {useId} from 'react';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {ArtworkLayer} from '../../../components/Artwork';
import type {ColorName} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';

/** Diagonal stripes, which mark a blocked slot without relying on colour. */
export function Hatching({color}: {color: ColorName}) {
  const {colors} = useTheme();
  const patternId = useId();

  return (
    <ArtworkLayer>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={10}
            height={10}
            patternUnits="userSpaceOnUse">
            <Path
              d="M-2 2 2-2M0 10 10 0M8 12 12 8"
              stroke={colors[color]}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </ArtworkLayer>
  );
}

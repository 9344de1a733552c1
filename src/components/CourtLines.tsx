import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {brandColors} from '../theme/colors';
import {ArtworkLayer} from './Artwork';

/** A tilted court at the right edge of a HeroCard. */
export function CourtLines() {
  return (
    <ArtworkLayer>
      <View className="flex-1 items-end justify-center">
        <Svg width={160} height={200}>
          <Path
            d="M0 0h230v114H0zM0 14h230M0 100h230M52 14v86M115 0v114M52 57h126"
            transform="translate(8 76) rotate(-24)"
            fill="none"
            stroke={brandColors.white}
            strokeOpacity={0.16}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
    </ArtworkLayer>
  );
}

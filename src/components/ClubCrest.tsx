import {useState} from 'react';
import {Image, View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {getInitials} from '../formatters/names';
import {fontFamilies} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';

function FallbackCrest({name}: {name: string}) {
  const {colors} = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 48 48">
      <Path
        d="M24 2 43 8v16c0 11-8 18.5-19 22C13 42.5 5 35 5 24V8Z"
        fill={colors.own}
      />
      <Path
        d="M24 5.5 40 10.5V24c0 9-6.5 15.3-16 18.6C14.5 39.3 8 33 8 24V10.5Z"
        fill="none"
        stroke={colors['on-own']}
        strokeOpacity={0.5}
      />
      <SvgText
        x={24}
        y={28}
        textAnchor="middle"
        fontFamily={fontFamilies.semibold}
        fontSize={13}
        fill={colors['on-own']}>
        {getInitials(name)}
      </SvgText>
    </Svg>
  );
}

interface ClubCrestProps {
  name: string;
  /** Absolute URL. Without it, or if it fails to load, a shield shows the initials. */
  logoUrl?: string | null;
  size?: number;
}

export function ClubCrest({name, logoUrl, size = 48}: ClubCrestProps) {
  const [failedUrl, setFailedUrl] = useState<string>();

  return (
    <View aria-hidden style={{width: size, height: size}}>
      {logoUrl && logoUrl !== failedUrl ? (
        <Image
          source={{uri: logoUrl}}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUrl(logoUrl)}
          style={{width: size, height: size}}
        />
      ) : (
        <FallbackCrest name={name} />
      )}
    </View>
  );
}

import {COLORS, SPEED_RAMP} from '@dashcam/core/design/colors';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {RADII} from '../../../ui/theme/tokens';

const {marker, onFill, background} = COLORS.dark;

/** A road at dusk, with the route drawn along it. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 30 360 290"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#16295C" />
            <Stop offset={0.55} stopColor="#6A55A0" />
            <Stop offset={0.95} stopColor="#FFA877" />
          </LinearGradient>
          <LinearGradient id="ground" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#1B2A3F" />
            <Stop offset={1} stopColor={background} />
          </LinearGradient>
          <LinearGradient id="route" x1={0} y1={1} x2={0} y2={0}>
            {SPEED_RAMP.map((color, index) => (
              <Stop key={color} offset={index / (SPEED_RAMP.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={360} height={166} fill="url(#sky)" />
        <Circle cx={226} cy={128} r={40} fill="#FFD9A0" fillOpacity={0.16} />
        <Circle cx={226} cy={128} r={22} fill="#FFE3B3" />
        <Path
          d="M0 128C40 100 70 96 108 118S176 146 226 140S310 104 360 116V166H0Z"
          fill="#564C8C"
        />
        <Path d="M0 148C50 130 96 138 146 152S286 150 360 136V166H0Z" fill="#343A6B" />
        <Rect y={164} width={360} height={156} fill="url(#ground)" />
        <Path
          d="M214 164C160 176 150 186 140 208S80 280 10 320H330C270 274 206 236 198 208S196 176 222 164Z"
          fill="#2A3345"
          stroke="#C8D2E0"
          strokeOpacity={0.55}
          strokeWidth={1.5}
        />
        <Path
          d="M217 165C178 177 168 188 167 208S168 236 170 252H178C175 236 170 222 171 208S180 178 219 165Z"
          fill="url(#route)"
        />
        <Circle cx={174} cy={254} r={26} fill={marker} fillOpacity={0.25} />
        <Circle cx={174} cy={254} r={9} fill={marker} stroke={onFill} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 190, overflow: 'hidden', borderRadius: RADII.sheet},
});

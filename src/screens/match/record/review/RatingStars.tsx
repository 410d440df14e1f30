import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { useTheme } from '@/theme';

const RATINGS = [1, 2, 3, 4, 5];

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.star}>
      <Star
        size={size}
        strokeWidth={1.5}
        color={isFilled ? colours.accent : colours.textSecondary}
        fill={isFilled ? colours.accent : 'none'}
      />
    </View>
  );
}

export function RatingStars({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`Rated ${rating} out of 5`} style={styles.row}>
      {RATINGS.map((value) => (
        <RatingStar key={value} isFilled={value <= rating} size={16} />
      ))}
    </View>
  );
}

interface RatingInputProps {
  playerName: string;
  value: number | null;
  /** Pressing the current rating again clears it. */
  onChange(value: number | null): void;
}

export function RatingInput({ playerName, value, onChange }: RatingInputProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={`Rating for ${playerName}`} style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={`Rate ${playerName} ${rating} out of 5`}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.target}
        >
          <RatingStar isFilled={rating <= (value ?? 0)} size={28} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { pointerEvents: 'none' },
  target: { alignItems: 'center', justifyContent: 'center' },
});

import { Image } from 'react-native';
import wordmark from '../../../../assets/wordmark.png';

const SIZE = { width: 96, height: 22 };

export function Wordmark() {
  return (
    <Image accessible aria-label="Kesedar" source={wordmark} resizeMode="contain" style={SIZE} />
  );
}

import { Image } from 'react-native';

const brandMarkImage = require('../../assets/brand-mark.png');

export function BrandMark({ size = 64 }) {
  return (
    <Image
      alt="Billwren"
      aria-label="Billwren"
      source={brandMarkImage}
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    />
  );
}

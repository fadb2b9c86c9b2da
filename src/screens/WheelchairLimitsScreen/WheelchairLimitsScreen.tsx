import ScreenFrame from '@/components/ScreenFrame';

export default function WheelchairLimitsScreen() {
  return <ScreenFrame />;
}

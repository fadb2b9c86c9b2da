import ScreenFrame from '@/components/ScreenFrame';

export default function NearbyScreen() {
  return <ScreenFrame />;
}

import ScreenFrame from '@/components/ScreenFrame';

export default function MeScreen() {
  return <ScreenFrame />;
}

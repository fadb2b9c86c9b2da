import ScreenFrame from '@/components/ScreenFrame';

export default function NavigationScreen() {
  return <ScreenFrame />;
}

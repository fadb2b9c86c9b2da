import ScreenFrame from '@/components/ScreenFrame';

export default function RouteSetupScreen() {
  return <ScreenFrame />;
}

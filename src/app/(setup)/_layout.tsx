import { ScreenStack } from '../../components/ScreenStack/ScreenStack';

export default function SetupLayout() {
  return <ScreenStack />;
}

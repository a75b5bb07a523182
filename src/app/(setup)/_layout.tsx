import { ScreenStack } from '../../screens/shell/ScreenStack';

export default function SetupLayout() {
  return <ScreenStack />;
}

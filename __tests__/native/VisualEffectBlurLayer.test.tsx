import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import VisualEffectBlurLayer from '../../src/native/VisualEffectBlurLayer';

describe('VisualEffectBlurLayer', () => {
  it('passes blurRadius to a native view above the children', async () => {
    await render(
      <VisualEffectBlurLayer
        size={{ width: 320, height: 180 }}
        blurRadius={makeMutable(12)}
      >
        <Text>Player</Text>
      </VisualEffectBlurLayer>,
    );

    expect(screen.root?.children).toMatchObject([
      { type: 'Text' },
      { type: 'TapreelBlurView', props: { blurRadius: 12 } },
    ]);
  });
});

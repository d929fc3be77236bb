import type { CodegenTypes, ViewProps } from 'react-native';
import { codegenNativeComponent } from 'react-native';

export interface NativeProps extends ViewProps {
  /** Gaussian sigma, in points, of the blur of whatever is drawn behind the view. */
  blurRadius?: CodegenTypes.WithDefault<CodegenTypes.Double, 0>;
}

export default codegenNativeComponent<NativeProps>('TapreelBlurView', {
  excludedPlatforms: ['android'],
});

#version 100

// mediump cannot address every pixel of a 4K frame.
precision highp float;

uniform sampler2D uTexture;
// Rectangles are (x, y, width, height), in 0..1 from the top-left corner.
uniform vec4 uSourceRect;
uniform vec4 uTargetRect;
uniform float uOpacity;
// Its alpha is 0 or 1.
uniform vec4 uBackground;
varying vec2 vPosition;

void main() {
  vec2 positionInTarget = (vPosition - uTargetRect.xy) / uTargetRect.zw;
  vec2 isInside = step(0.0, positionInTarget) - step(1.0, positionInTarget);
  float alpha = isInside.x * isInside.y * uOpacity;

  // Textures have a bottom-left origin.
  vec2 sourcePosition = uSourceRect.xy + positionInTarget * uSourceRect.zw;
  vec3 color = texture2D(uTexture, vec2(sourcePosition.x, 1.0 - sourcePosition.y)).rgb;

  // Media3's compositor expects alpha that is not premultiplied.
  gl_FragColor = vec4(mix(color, uBackground.rgb, uBackground.a * (1.0 - alpha)), max(alpha, uBackground.a));
}

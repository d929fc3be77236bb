#version 100

attribute vec4 aFramePosition;
// Position in the output frame, in 0..1 from the top-left corner.
varying vec2 vPosition;

void main() {
  gl_Position = aFramePosition;
  vPosition = vec2(0.5 + 0.5 * aFramePosition.x, 0.5 - 0.5 * aFramePosition.y);
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#cdd5e0, #2a313d);
  color: light-dark(#232a36, #eceff4);
  font: 14px Inter-Regular;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 24px;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
  border-radius: 32px;
  background: light-dark(#eef1f6, #0c1118);
  outline: 8px solid #05070a;
  user-select: none;
}

/* A browser scrolls even a hidden overflow to reach a control, which displaces a sheet that is sliding in. */
.phone [style*='overflow'][style*='hidden']:has([role='dialog']) {
  overflow: clip !important;
}

.phone * {
  scrollbar-width: none;
}

.phone-camera,
.phone-home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}
.phone-camera {
  top: 8px;
  width: 84px;
  height: 20px;
  background: #05070a;
}
.phone-home-indicator {
  bottom: 6px;
  width: 110px;
  height: 4px;
  background: #8794a8;
}

.sidebar {
  display: grid;
  gap: 16px;
  width: 260px;
  justify-items: center;
}

.panel,
.picker {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  border-radius: 20px;
  background: light-dark(#fff, #161d27);
}

.panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
.panel a {
  color: light-dark(#2b6478, #88c0d0);
  overflow-wrap: anywhere;
}

.panel button,
.panel select,
.picker button,
.picker .button {
  padding: 10px 12px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#e2e7ef, #222c3a);
  color: inherit;
  font: 14px Inter-SemiBold;
  text-align: center;
  cursor: pointer;
}

small {
  display: block;
  color: light-dark(#4a5568, #aab6c7);
  font: 13px/20px Inter-Regular;
}

.picker-scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  padding: 24px 12px;
  background: #0009;
}
.picker h2 {
  margin: 0;
  font: 16px Inter-SemiBold;
  text-align: center;
}

/* The web navigator hides covered screens with `display: none`, where FlashList measures
   every row as 0 and renders them all. On a phone they keep their layout. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;

  &,
  & * {
    visibility: hidden !important;
  }
}

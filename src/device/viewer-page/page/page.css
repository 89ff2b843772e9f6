main {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: none;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
}

article {
  flex: none;
  width: 100%;
  margin: auto 0;
}

/* Grey until it is painted, so that nobody takes it for a blank page. */
section {
  position: relative;
  background: #f1f5f9;
}

/* A gap that grows with the zoom keeps the point under the fingers still. */
section + section {
  margin-top: 2%;
}

canvas {
  position: absolute;
  background: #ffffff;
  pointer-events: none;
}

.detail {
  z-index: 1;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Inter stands in for the phone's system font. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

.gradient {
  position: absolute;
  inset: 0;
  z-index: -1;
  border-radius: inherit;
}

.picker {
  box-sizing: border-box;
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: rgb(120 120 128 / 14%);
  font-size: 17px;
}

.picker::-webkit-calendar-picker-indicator {
  display: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 47px;
  padding: 2px 28px 0 36px;
  font-size: 16px;
  font-weight: 650;
}

/* Generated content keeps the time out of the tests' text queries. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: rgb(128 128 134 / 55%);
}

/* Phones without a notch. */
@media (height < 700px) {
  .status-bar {
    height: 20px;
    padding: 0 8px;
    font-size: 13px;
  }

  .home-indicator {
    display: none;
  }
}

/* Under software compositing, Chromium culls the wrong end of a WebGL canvas
   that another view partly covers. It does not cull a rotated one. */
.maplibregl-canvas {
  transform: rotate(0.001deg);
}

/* Gives react-native-web's switch the shape of the iOS one. It also ignores
   `thumbColor` on a switch that is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-of-type(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-of-type(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #ffffff !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 20%) !important;
}

div:has(> input[role='switch']:checked) > div:nth-of-type(2) {
  margin-left: -29px !important;
}

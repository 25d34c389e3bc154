@font-face {
  font-family: Metropolis-Medium;
  src: url('../../src/assets/fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: Metropolis-SemiBold;
  src: url('../../src/assets/fonts/Metropolis-SemiBold.otf');
}

@font-face {
  font-family: Metropolis-Bold;
  src: url('../../src/assets/fonts/Metropolis-Bold.otf');
}

@font-face {
  font-family: Metropolis-ExtraBold;
  src: url('../../src/assets/fonts/Metropolis-ExtraBold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* As on a phone, only inputs and `selectable` text can be selected. */
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* React Native's flex items do not shrink by default. */
svg {
  flex-shrink: 0;
}

.preview-layout {
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #e8e6e1;
  color: #1f1e1d;
  font: 14px/1.4 Metropolis-Medium, sans-serif;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #1f1e1d;
  border-radius: 32px;
  background: #fff;
}

.controls {
  display: grid;
  gap: 10px;
  width: 320px;
  max-height: 100vh;
  overflow: auto;
}

.controls h1 {
  margin: 0;
  font: 22px Metropolis-ExtraBold, sans-serif;
}

.controls p {
  margin: 0 0 8px;
  color: #555;
}

.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.moves {
  display: flex;
  gap: 8px;
}

.moves button {
  flex: 1;
}

.moves button,
.controls select,
.date-picker {
  padding: 8px;
  border: 1px solid #ccc;
  border-radius: 8px;
  background: #fff;
  font: 14px Metropolis-Medium, sans-serif;
}

.controls select {
  width: 170px;
}

html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#ddd8cf, #2a2825);
}

/* The body is the phone. Its transform keeps the app's sheets, which are fixed, inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: light-dark(#f7f4ee, #141311);
}
#root > p {
  margin: auto;
  padding: 32px;
  font: 17px/1.5 system-ui;
  text-align: center;
}

/* A phone's system draws the focus. This lies above a control's face, and inside a card's clipping. */
[tabindex]:focus-visible:not(input, textarea, #panel *) {
  outline: none;
}
[tabindex]:focus-visible:not(#panel *)::after {
  content: '';
  position: absolute;
  z-index: 1;
  inset: 0;
  border: 3px solid #2f6fed;
  border-radius: 16px;
  box-shadow: inset 0 0 0 1.5px white;
  pointer-events: none;
}

:lang(ko) {
  word-break: keep-all;
}

#panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  translate: -50%;
  font: 13px/1.4 system-ui;
}
#panel > details {
  box-sizing: border-box;
  border-radius: 0 0 10px 10px;
  background: light-dark(#ece8e0, #1c1b19);
}
#panel > details[open] {
  width: 290px;
  max-height: 100vh;
  overflow-y: auto;
  padding: 10px 14px;
  box-shadow: 0 2px 16px #0003;
}
#panel > details > summary {
  padding: 0 8px;
  font-size: 11px;
  font-weight: 600;
  cursor: pointer;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
#panel legend {
  margin-bottom: 5px;
  padding: 0;
  font-weight: 600;
}
#panel label,
#panel p,
#panel ul {
  display: flex;
  gap: 6px;
  width: 100%;
  margin: 0;
  padding: 0;
}
#panel label {
  align-items: center;
}
#panel ul {
  flex-direction: column;
  list-style: none;
}
#panel button,
#panel select,
#panel input:not([type='checkbox']) {
  min-width: 0;
  padding: 5px 9px;
  border: 1px solid #8885;
  border-radius: 8px;
  background: light-dark(#fff, #33302c);
  font: inherit;
}
#panel label > select,
#panel label > input:not([type='checkbox']) {
  flex: 1;
}
#panel button {
  cursor: pointer;
}

#second {
  position: fixed;
  top: 0;
  right: calc(100% + 24px);
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 28px;
}

@media (min-width: 720px) and (pointer: fine) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  body {
    border-radius: 28px;
    width: 390px;
    height: min(844px, 100% - 24px);
    margin-right: 314px;
  }
  body:has(#tablet:checked) {
    width: min(1080px, 100% - 350px);
  }
  body:has(#second) {
    margin-left: 414px;
  }
  #root {
    border-radius: 28px;
  }
  #panel {
    left: calc(100% + 24px);
    translate: none;
  }
  #panel > details {
    width: 290px;
    border-radius: 16px;
  }
  #panel > details[open] {
    max-height: min(844px, 100vh - 24px);
    box-shadow: none;
  }
}

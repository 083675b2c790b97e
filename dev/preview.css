.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: center;
  min-width: 0;
  background: light-dark(#dcd8cf, #2b2a27);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: clip;
  border-radius: 28px;
  box-shadow: 0 0 0 8px #000;
}

/* On a phone a covered page keeps its layout, and so a list keeps its row heights and its place. */
.phone [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: #20303f;
  color: #fff;
}

.workbench {
  display: flex;
  flex: 0 1 720px;
  flex-wrap: wrap;
  column-gap: 14px;
  height: min(860px, 100vh - 24px);
  overflow: auto;
  color: CanvasText;
}

.workbench > div {
  flex: 1 1 290px;
  min-width: 0;
}

.workbench section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin-bottom: 14px;
  padding: 14px;
  border-radius: 12px;
  background: Canvas;
}

.workbench :is(h2, p, ul, pre) {
  width: 100%;
  margin: 0;
  padding: 0;
  font-size: inherit;
  list-style: none;
  overflow-wrap: anywhere;
}

.workbench :is(ul, pre) {
  max-height: 150px;
  overflow: auto;
  font:
    12px/1.5 ui-monospace,
    monospace;
  white-space: pre-wrap;
}

:is(.workbench, .home-screen) :is(button, select) {
  padding: 5px 10px;
  font: inherit;
  text-align: left;
}

/* In a phone-sized window the app takes all of it, and the workbench follows below. */
@media (max-width: 700px) {
  .preview {
    display: block;
    overflow: auto;
    scrollbar-width: none;
  }

  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .workbench {
    height: auto;
    padding: 12px;
  }
}

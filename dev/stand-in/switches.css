body {
  box-sizing: border-box;
  padding-top: 28px;
}

.switches {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  justify-content: center;
  gap: 16px;
  background: CanvasText;
  color: Canvas;
  font:
    13px/28px system-ui,
    sans-serif;
}

.switches label {
  display: flex;
  align-items: center;
}

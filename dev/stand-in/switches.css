.switches {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  z-index: 1;
  display: flex;
  gap: 12px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-top: 0;
  border-radius: 0 0 8px 8px;
  background: Canvas;
  color: CanvasText;
  font:
    12px/24px system-ui,
    sans-serif;
  white-space: nowrap;
}

.switches label {
  display: flex;
  align-items: center;
}

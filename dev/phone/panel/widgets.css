.widgets > summary {
  margin-top: 12px;
  font-weight: 600;
  cursor: pointer;
}

.widgets figure {
  margin: 2px 0;
  overflow: hidden;
  border-radius: 22px;
  outline: 1px solid #8883;
  font-family: system-ui;
  line-height: 1.2;
  /* A medium widget is wider than the panel. */
  zoom: 0.8;
}
.widgets figure.accessoryCircular {
  border-radius: 50%;
}
.widgets figure.accessoryRectangular {
  padding-inline: 8px;
}

.widgets :is(.row, .column, .picture) {
  position: relative;
  display: flex;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  text-align: start;
}
.widgets .row {
  align-items: center;
}
.widgets .column {
  flex-direction: column;
  align-items: start;
}
.widgets :is(.centred, .picture) {
  align-items: center;
  justify-content: center;
  text-align: center;
}

.widgets :is(.line, .lines) {
  flex: none;
  max-width: 100%;
  overflow: hidden;
}
.widgets .line {
  text-overflow: ellipsis;
  white-space: nowrap;
}
.widgets .lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.widgets .picture > img:first-child {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.widgets .photo {
  position: relative;
  border-radius: 50%;
  object-fit: cover;
}

.widgets figure [role] {
  cursor: pointer;
}
.widgets figure [role]:active:not(:has([role]:active)) {
  opacity: 0.6;
}

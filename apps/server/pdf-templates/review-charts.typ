#import "common.typ": *

#let chart-height = 104pt

#let render-empty-chart(message) = block(
  width: 100%,
  height: chart-height,
  align(center + horizon, text(fill: palette.mutedText, message)),
)

// Every point is labelled, so the chart has no value axis. A month with no value breaks the line.
#let render-trend(trend) = layout(size => {
  let values = trend.points.map(point => point.value).filter(value => value != none)
  if values == () { return render-empty-chart(data.texts.noTrend) }
  if trend.passMark != none { values.push(trend.passMark.value) }
  let (low, high) = (calc.min(..values), calc.max(..values))
  // A minimum span keeps a small change from looking like a large one.
  let span = calc.max(high - low, 6)
  let (plot-top, plot-height) = (16pt, chart-height - 50pt)
  let step = size.width / trend.points.len()
  let get-y(value) = plot-top + plot-height * (0.5 - (value - (low + high) / 2) / span)
  let get-position(index) = ((index + 0.5) * step, get-y(trend.points.at(index).value))
  let place-label(index, y, body) = place(dx: index * step, dy: y, box(width: step, align(center, body)))
  let dashes = (paint: palette.controlBorder, thickness: 0.75pt, dash: "dashed")

  set text(size: 8pt)
  block(width: 100%, height: chart-height, {
    if trend.passMark != none {
      place(dy: get-y(trend.passMark.value), line(length: 100%, stroke: dashes))
      let legend = text(size: 7.5pt, fill: palette.mutedText, trend.passMark.text)
      place(bottom + right, grid(columns: 2, gutter: 4pt, align: horizon, line(length: 15pt, stroke: dashes), legend))
    }
    for (index, point) in trend.points.enumerate() {
      if index > 0 and point.value != none and trend.points.at(index - 1).value != none {
        place(line(start: get-position(index - 1), end: get-position(index), stroke: 1.5pt + palette.primary))
      }
    }
    for (index, point) in trend.points.enumerate() {
      place-label(index, plot-top + plot-height + 8pt, text(fill: palette.mutedText, point.label))
      if point.value == none { continue }
      let (x, y) = get-position(index)
      place(dx: x - 2.75pt, dy: y - 2.75pt, circle(radius: 2.75pt, fill: palette.primary))
      place-label(index, y - 16pt, box(fill: palette.surface, outset: (x: 1pt, y: -1.5pt), text(weight: "semibold", point.text)))
    }
  })
})

// Shortens `value` until `style(value)` is at most `width` wide.
#let fit-line(value, width, style) = {
  let clusters = value.replace("\n", " ").clusters()
  let body = style(clusters.join())
  while clusters != () and measure(body).width > width {
    clusters = clusters.slice(0, calc.min(clusters.len() - 1, 80))
    body = style(clusters.join() + "…")
  }
  body
}

#let render-failing-items(items) = if items == () { render-empty-chart(data.texts.noFailingItems) } else {
  set text(size: 8.5pt)
  let style-label = text.with(weight: "semibold")
  let style-detail = text.with(fill: palette.mutedText)
  let render-bar(width, colour) = rect(width: width, height: 4pt, radius: 2pt, fill: colour)
  for item in items {
    layout(size => {
      let count = style-label(item.countText)
      let width = size.width - measure(count).width - 2 * gap
      let detail-width = calc.min(measure(style-detail(item.detail)).width, width * 0.3)
      let label = fit-line(item.label, width - detail-width, style-label)
      let detail = if item.detail != "" { fit-line(item.detail, width - measure(label).width + 0.1pt, style-detail) }
      grid(columns: (auto, 1fr, auto), column-gutter: 5pt, label, detail, count)
    })
    block(above: 1pt, below: 4pt, {
      render-bar(100%, palette.border)
      place(top, render-bar(100% * item.count / items.first().count, palette.primary))
    })
  }
}

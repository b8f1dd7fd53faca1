// `data` has one of core's `LABEL_SHEETS`, and the labels of each page. `none` is a used position.
#import "common.typ": *

#show: apply-text-style.with(title: data.title)

#let sheet = data.sheet
#let (width, height) = (sheet.widthMm * 1mm, sheet.heightMm * 1mm)
#let column-gap = sheet.columnGapMm * 1mm
// Covers the code's quiet zone, and a printer's misalignment.
#let padding = calc.min(calc.max(height * 0.1, 3mm), 5mm)
#let code-size = calc.min(height - 2 * padding, width * 0.4)
#let text-width = width - code-size - 3 * padding
#let max-name-size = calc.min(height / 7, text-width / 7)
#let size-factors = (1, 0.88, 0.77, 0.67, 0.58, 0.5, 0.42, 0.35, 0.28)

#set page(paper: sheet.paperSize, margin: 0pt)
#set text(top-edge: 0.95em, bottom-edge: -0.25em)

#let render-text(label, size) = block(width: text-width, {
  set text(size: size)
  text(weight: "semibold", render-user-text(label.name))
  if label.code != none {
    text(size: 0.9em, weight: "semibold", fill: palette.primary, render-user-text(label.code))
  }
  set text(size: calc.min(calc.max(size * 0.58, 6.5pt), size * 0.85))
  block(above: 0.3em, render-user-text(label.location))
  if data.prompt != none { block(above: 0.5em, text(weight: "semibold", data.prompt)) }
})

// Returns the largest size at which the text fits, and no word of the name or code overflows.
#let find-text-size(label) = {
  let words = (label.name, label.code).filter(value => value != none).join(" ").split()
  let unbreakable-words = words.filter(word => word.clusters().len() < 24)
  let is-fitting(size) = (
    measure(render-text(label, size)).height <= height - 2 * padding
      and unbreakable-words.all(word => measure(text(size: size, weight: "semibold", word)).width <= text-width)
  )
  let sizes = size-factors.map(factor => factor * max-name-size)
  let size = sizes.find(is-fitting)
  if size == none { sizes.last() } else { size }
}

#let render-label(label) = if label != none {
  pad(x: padding, grid(
    columns: (code-size, text-width),
    rows: height,
    column-gutter: padding,
    align: start + horizon,
    image(bytes(label.codeSvg), width: code-size), context render-text(label, find-text-size(label)),
  ))
}

#for labels in data.pages {
  page(place(center + horizon, grid(
    columns: (width,) * sheet.columnCount,
    rows: (height,) * sheet.rowCount,
    column-gutter: column-gap,
    ..labels.map(render-label),
  )))
}

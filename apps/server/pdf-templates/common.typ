// The parts that every PDF shares. All text comes from `data`, already worded.

#let (settings, data) = json(bytes(sys.inputs.json))
#let palette = settings.palette.pairs().map(((name, hex)) => (name, rgb(hex))).to-dict()
#let page-margin = 42pt
#let gap = 8pt

#let right-to-left-start = regex("^\\P{L}*[\\p{Arabic}\\p{Hebrew}]")
// Scripts that are written without spaces already have line break opportunities.
#let long-word = regex("[^\\s\\p{Han}\\p{Hiragana}\\p{Katakana}\\p{Thai}\\p{Lao}\\p{Khmer}\\p{Myanmar}]{24,}")

// Gives each line the direction of its first letter, and lets a word wider than the line break.
#let render-user-text(value) = for line in value.split("\n") {
  set text(dir: rtl) if line.contains(right-to-left-start)
  show long-word: word => word.text.clusters().chunks(8).map(array.join).join(h(0.01pt))
  block(width: 100%, par(if line.trim() == "" { sym.space.nobreak } else { line }))
}

#let render-chip(chip) = box(
  fill: palette.at(chip.tone + "Tint"),
  radius: 6pt,
  inset: (x: 6pt, y: 2.7pt),
  grid(
    align: center,
    box(width: 44pt),
    text(size: 9pt, weight: "semibold", fill: palette.at(chip.tone), chip.text),
  ),
)

// Each photo fits a square of a third of the width.
// `captions` is empty, or has one for each photo.
#let render-photos(photo-ids, captions: ()) = layout(size => {
  let side = (size.width - 2 * gap) / 3
  let render-photo((index, photo-id)) = block(breakable: false, {
    if captions != () {
      block(below: 3pt, text(size: 9pt, weight: "semibold", fill: palette.mutedText, captions.at(index)))
    }
    let file-name = photo-id + ".jpg"
    let (width, height) = measure(image(file-name))
    if width >= height { image(file-name, width: side) } else { image(file-name, height: side) }
  })
  grid(columns: 3, gutter: gap, ..photo-ids.enumerate().map(render-photo))
})

// The band across the top of the first page.
#let render-banner(logo, title, subtitle) = context {
  let (width, height) = (page.width, 84pt)
  let decoration = curve(
    fill: palette.primaryDark,
    curve.move((width - 265pt, height)),
    curve.quad((width - 125pt, 72pt), (width - 75pt, 0pt)),
    curve.line((width, 0pt)),
    curve.line((width, height)),
  )
  let titles = {
    set text(fill: palette.onPrimary)
    text(size: 17pt, weight: "semibold", render-user-text(title))
    render-user-text(subtitle)
  }
  place(dx: -page-margin, dy: -page-margin, block(width: width, height: height, fill: palette.primary, {
    place(decoration)
    pad(x: page-margin, grid(columns: (auto, 1fr), rows: height, gutter: gap, align: horizon, logo, titles))
  }))
  v(height - page-margin + 22pt)
}

// Sets the metadata, the fonts and a line height of 1.4.
#let apply-text-style(title: none, author: (), body) = {
  set document(title: title, author: author)
  set text(font: settings.fontFamilies, fallback: false, lang: settings.language, overhang: false)
  set text(size: 10pt, fill: palette.text, top-edge: 1.05em, bottom-edge: -0.35em)
  set par(leading: 0pt, spacing: 0pt, linebreaks: "simple")
  body
}

#let apply-report-style(title: none, author: (), footer-text: "", body) = {
  show: apply-text-style.with(title: title, author: author)
  let footer = context {
    set text(size: 7.5pt, fill: palette.mutedText)
    let page-label = settings.pageNumberFormat.replace("%1", str(here().page()))
    page-label = page-label.replace("%2", str(counter(page).final().first()))
    grid(columns: (1fr, auto), gutter: 2 * gap, render-user-text(footer-text), page-label)
  }
  set page(paper: settings.paperSize, margin: (rest: page-margin, bottom: 56pt))
  set page(footer: footer, footer-descent: 12pt)
  show heading: set text(size: 13pt, weight: "semibold", fill: palette.primary)
  show heading: it => block(
    width: 100%,
    above: 20pt,
    below: 0pt,
    inset: (bottom: 4pt),
    stroke: (bottom: 0.75pt + palette.primary),
    sticky: true,
    it.body,
  )
  body
}

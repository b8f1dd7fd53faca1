// `data` is an `InspectionDocument`.
#import "common.typ": *

#show: apply-report-style.with(
  title: data.title,
  author: data.organisationName,
  footer-text: data.heading + " · " + data.subheading,
)

#let ring-size = 104pt
#let max-answer-width = 150pt
// Such a note always fits one page with its label and its photos.
#let is-short(note) = note.len() < 600 and note.split("\n").len() < 12

#let summary = {
  text(size: 20pt, weight: "semibold", top-edge: 0.95em, bottom-edge: -0.27em, render-user-text(data.heading))
  block(above: 2pt, below: 10pt, text(size: 12pt, fill: palette.mutedText, render-user-text(data.subheading)))
  grid(columns: (auto, 1fr), column-gutter: 2 * gap, row-gutter: 2pt, ..for (name, value) in data.fields {
    (text(fill: palette.mutedText, name), render-user-text(value))
  })
}

#let score = align(center, {
  block(below: gap, {
    image("score-ring.svg", width: ring-size)
    place(center + horizon, text(size: 25pt, weight: "semibold", data.score.text))
  })
  render-chip(data.score.band)
})

#let render-notice(notice) = block(
  width: 100%,
  above: 4pt,
  fill: palette.at(notice.tone + "Tint"),
  radius: 6pt,
  inset: (x: 10pt, y: 6pt),
  text(weight: "semibold", fill: palette.at(notice.tone), render-user-text(notice.text)),
)

#let render-detail(value, ..style) = if value != "" {
  block(above: 2pt, text(..style, render-user-text(value)))
}

// A long label wraps inside its chip, so that the item keeps most of the row.
#let render-answer(chip) = if chip != none {
  if chip.text.clusters().len() > 22 {
    box(width: max-answer-width, align(right, render-chip(chip)))
  } else { render-chip(chip) }
}

#let get-after-photo-ids(item) = if item.fix == none { () } else { item.fix.photoIds }

#let render-evidence(item) = {
  let after-ids = get-after-photo-ids(item)
  if item.fix != none { block(above: 4pt, render-chip(item.fix.chip)) }
  let photo-ids = item.photoIds + after-ids
  let captions = if after-ids == () { () } else {
    item.photoIds.map(_ => data.photoHeadings.before) + after-ids.map(_ => data.photoHeadings.after)
  }
  if photo-ids != () { block(above: 6pt, inset: (bottom: 3pt), render-photos(photo-ids, captions: captions)) }
}

#let render-item(item) = {
  let fits-page = is-short(item.answerText + item.reasons + item.note) and get-after-photo-ids(item).len() <= 3
  block(breakable: not fits-page, width: 100%, {
    v(6pt)
    grid(
      columns: (1fr, auto, auto),
      column-gutter: (gap, 4pt),
      pad(top: 2pt, {
        text(weight: "semibold", render-user-text(item.label))
        render-detail(item.caption, size: 9pt, fill: palette.mutedText)
        if item.signatureSvg != none {
          let drawing = image(bytes(item.signatureSvg), format: "svg", width: 170pt)
          block(above: 2pt, stroke: (bottom: 0.75pt + palette.mutedText), drawing)
        }
        render-detail(item.answerText)
        render-detail(item.reasons, fill: palette.error)
        render-detail(item.note, fill: if item.answerText == "" { palette.text } else { palette.mutedText })
      }),
      item.tags.map(render-chip).join(h(4pt)),
      render-answer(item.answerChip),
    )
    render-evidence(item)
    v(6pt)
    line(length: 100%, stroke: 0.75pt + palette.border)
  })
}

#render-banner(image("logo.svg", width: 38pt), data.reportName, data.organisationName)
#grid(columns: (1fr, ring-size), gutter: 3 * gap, summary, score)
#if data.notices != () {
  v(gap)
  data.notices.map(render-notice).join()
}
#for section in data.sections {
  let score-text = if section.scoreText != none [ #h(1fr) #section.scoreText]
  heading([#section.heading#score-text])
  section.items.map(render-item).join()
}

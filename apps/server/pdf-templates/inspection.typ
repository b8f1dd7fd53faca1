// `data` is an `InspectionDocument`.
#import "common.typ": *

#show: apply-report-style.with(
  title: data.title,
  author: data.organisationName,
  footer-text: data.heading + " · " + data.subheading,
)

#let ring-size = 104pt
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

#let render-item(item) = {
  let note = "" + item.note
  block(breakable: not is-short(note), width: 100%, {
    v(6pt)
    grid(
      columns: (1fr, auto),
      gutter: gap,
      pad(top: 2pt, {
        text(weight: "semibold", render-user-text(item.label))
        if note != "" { block(above: 2pt, render-user-text(note)) }
      }),
      render-chip(item.rating),
    )
    if item.photoIds != () { block(above: 6pt, inset: (bottom: 3pt), render-photos(item.photoIds)) }
    v(6pt)
    line(length: 100%, stroke: 0.75pt + palette.border)
  })
}

#render-banner(image("logo.svg", width: 38pt), data.reportName, data.organisationName)
#grid(columns: (1fr, ring-size), gutter: 3 * gap, summary, score)
#for section in data.sections {
  heading(section.heading)
  section.items.map(render-item).join()
}

// `data` is the result of `createReviewDocument`.
#import "common.typ": *
#import "review-charts.typ": render-failing-items, render-trend

#show: apply-report-style.with(title: data.title, author: data.organisationName, footer-text: data.footer)
#set text(size: 9pt)
#show heading: set text(size: 11pt)
#show heading: it => block(
  width: 100%,
  above: 13pt,
  below: 0pt,
  inset: (bottom: 3pt),
  stroke: (bottom: 0.75pt + palette.primary),
  sticky: true,
  it.body,
)

#let headings = data.headings
// An area table up to this size stays on one page.
#let max-unbroken-row-count = 12
#let max-unbroken-byte-count = 600
#let photo-size = (width: 144pt, height: 104pt)

#let render-note(value, ..options) = if value != none {
  block(above: 5pt, ..options, text(size: 8pt, fill: palette.mutedText, value))
}

#let render-tile(tile, height: auto) = block(
  width: 100%,
  height: height,
  fill: palette.card,
  stroke: 0.75pt + palette.border,
  radius: 9pt,
  inset: (x: 9pt, y: 8pt),
  {
    block(text(size: 8.5pt, weight: "semibold", fill: palette.mutedText, tile.label))
    block(text(size: 21pt, weight: "semibold", top-edge: 0.95em, bottom-edge: -0.25em, tile.value))
    for caption in tile.captions { block(text(size: 8pt, fill: palette.mutedText, caption)) }
  },
)

#let render-tiles(tiles) = layout(size => {
  let width = (size.width - (tiles.len() - 1) * 6pt) / tiles.len()
  let height = calc.max(..tiles.map(tile => measure(render-tile(tile), width: width).height))
  grid(columns: (width,) * tiles.len(), gutter: 6pt, ..tiles.map(render-tile.with(height: height)))
})

// A review has thousands of cells, and most need none of the work of `render-user-text`.
#let plain-line = regex("^[!-ɏ]{1,23}( [!-ɏ]{1,23})*$")
#let render-cell-text(value) = if value.contains(plain-line) { value } else { render-user-text(value) }

// The first `text-column-count` columns hold users' text. The others hold figures.
#let render-table(source, columns, text-column-count: 1, padding: 3pt, is-titled: false) = {
  let render-cell(index, value, is-subtotal) = {
    if type(value) == str and index >= text-column-count and not is-subtotal { return value }
    let cell = if type(value) == str { (text: value) } else { value }
    let detail = cell.at("detail", default: "")
    table.cell(colspan: cell.at("columnSpan", default: 1), fill: if is-subtotal { palette.card }, breakable: false, {
      text(
        fill: palette.at(cell.at("tone", default: "text")),
        weight: if is-subtotal or (index == 0 and not is-titled) { "semibold" } else { "regular" },
        if index < text-column-count { render-cell-text(cell.text) } else { cell.text },
      )
      if detail != "" { text(size: 8pt, fill: palette.mutedText, render-user-text(detail)) }
    })
  }
  let render-header(index, label) = table.cell(align: bottom, if is-titled and index == 0 {
    text(size: 10.5pt, weight: "semibold", render-user-text(label))
  } else {
    text(size: 8pt, weight: "semibold", fill: palette.mutedText, label)
  })
  set text(size: 8.5pt)
  table(
    columns: columns,
    align: (x, _) => if x < text-column-count { start } else { right },
    inset: (x: 4pt, y: padding),
    stroke: (_, _) => (bottom: 0.5pt + palette.border),
    table.header(..source.headers.enumerate().map(entry => render-header(..entry))),
    ..for row in source.rows {
      row.cells.enumerate().map(entry => render-cell(..entry, row.at("isSubtotal", default: false)))
    },
  )
  render-note(source.at("footnote", default: none))
}

#let render-site-table(rows) = {
  let figure-widths = (54pt, 50pt, 98pt, 74pt, 84pt).slice(0, data.siteTable.headers.len() - 1)
  render-table((..data.siteTable, rows: rows), (1fr, ..figure-widths))
}

#let render-fault-table(source) = render-table(source, (6fr, 5fr, 66pt, 98pt), text-column-count: 4)

// A photo is shown whole, because a crop could hide the fault.
#let render-fix-photo(photo) = block(..photo-size, radius: 7pt, clip: true, fill: palette.primaryTint, {
  if photo.id == none {
    align(center + horizon, text(fill: palette.mutedText, data.texts.noPhoto))
  } else {
    image(photo.id + ".jpg", ..photo-size, fit: "contain")
  }
  place(top + left, dx: 5pt, dy: 5pt, render-chip(photo.chip))
})

#let render-fix(fix) = block(above: gap, breakable: false, grid(
  columns: (auto, auto, 1fr),
  column-gutter: (6pt, 12pt),
  align: horizon,
  ..fix.photos.map(render-fix-photo),
  {
    if fix.chip != none { block(below: 3pt, render-chip(fix.chip)) }
    text(size: 10pt, weight: "semibold", render-user-text(fix.label))
    set text(size: 8.5pt)
    if fix.cause != "" { text(fill: palette.mutedText, render-user-text(fix.cause)) }
    fix.lines.map(render-user-text).join()
  },
))

#grid(
  columns: (1fr, auto),
  column-gutter: 2 * gap,
  {
    block(text(size: 9.5pt, fill: palette.mutedText, data.overline))
    let size = if data.name.clusters().len() > 32 { 15pt } else { 21pt }
    text(size: size, weight: "semibold", fill: palette.primary, top-edge: 0.95em, bottom-edge: -0.27em, render-user-text(data.name))
    text(size: 9.5pt, fill: palette.mutedText, render-user-text(data.subtitle))
  },
  if data.hasLogo {
    context {
      let (width, height) = measure(image("logo.png"))
      image("logo.png", width: calc.min(130pt, 48pt * (width / height)))
    }
  },
)
#block(above: 9pt, below: 9pt, text(size: 10pt, data.summary))
#render-tiles(data.tiles)
#block(above: 13pt, breakable: false, grid(
  columns: (1fr, 1fr),
  column-gutter: 18pt,
  row-gutter: 5pt,
  heading(headings.trend), heading(headings.failingItems),
  render-trend(data.trend), render-failing-items(data.failingItems),
))

#let site-rows = data.siteTable.rows
#if site-rows != () {
  heading(headings.overviewSites)
  render-site-table(site-rows.slice(0, calc.min(site-rows.len(), data.overviewSiteCount)))
}
#if data.fixes != () {
  heading(headings.firstFix)
  render-fix(data.fixes.first())
}
#heading(headings.omissions)
#block(above: 5pt, text(size: 8.5pt)[#render-user-text(data.omissions)#metadata(none)<overview-end>])

// The details start a page, unless long text has already carried the overview onto a second one.
#context if site-rows != () and locate(<overview-end>).page() == 1 { pagebreak() }

#if data.criticalTable.rows != () {
  heading(headings.critical)
  render-fault-table(data.criticalTable)
}
#if data.openTable.rows != () {
  heading(headings.open)
  render-note(data.texts.openNote, below: 2pt, sticky: true)
  render-fault-table(data.openTable)
}
#if data.fixes.len() > 1 {
  heading(headings.otherFixes)
  data.fixes.slice(1).map(render-fix).join()
  render-note(data.fixesFootnote)
}
#if data.excusalTable.rows != () {
  heading(headings.excusals)
  render-table(data.excusalTable, (3fr, 2fr, 2fr, auto), text-column-count: 3)
}
#if site-rows.len() > data.overviewSiteCount {
  heading(headings.allSites)
  render-site-table(site-rows)
}
#if data.areaTables != () {
  heading(headings.areas)
  for (index, source) in data.areaTables.enumerate() {
    let columns = (1fr, 68pt, 56pt, 62pt, 86pt)
    let name-byte-count = source.rows.map(row => row.cells.first().len()).sum()
    block(
      above: if index == 0 { gap } else { 1.25 * gap },
      breakable: source.rows.len() > max-unbroken-row-count or name-byte-count > max-unbroken-byte-count,
      render-table(source, columns, padding: 2pt, is-titled: true),
    )
  }
}
#heading(headings.method)
#render-note(data.texts.method, breakable: false)

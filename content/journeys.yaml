# A route lists place ids in travel order; the journey's book must name each of them.
# A [latitude, longitude] between two ids is a waypoint that keeps the line on land.
abraham:
  title: Abraham’s journey
  bookId: GEN
  route:
    - ur
    - [32.9, 43.7]
    - [35.0, 40.3]
    - haran
    - [36.1, 37.3]
    - [33.6, 36.4]
    - [32.6, 35.6]
    - shechem
    - bethel
    - negev
    - [30.6, 32.4]
    - egypt
    - [30.6, 32.4]
    - negev
    - bethel
    - mamre
    - gerar
    - beersheba
    - moriah

jacob:
  title: Jacob’s journey
  bookId: GEN
  route:
    - beersheba
    - bethel
    - [32.5, 35.75]
    - [34.3, 37.0]
    - haran
    - [34.6, 38.2]
    - [33.0, 36.6]
    - mizpah-gilead
    - mahanaim
    - peniel
    - succoth
    - shechem
    - bethel
    - bethlehem
    - hebron

joseph:
  title: Joseph’s journey
  bookId: GEN
  route:
    - hebron
    - shechem
    - dothan
    - [32.2, 34.98]
    - [31.4, 34.48]
    - [30.95, 33.5]
    - [30.75, 32.3]
    - egypt
    - goshen

exodus:
  title: The Exodus
  bookId: EXO
  route:
    - rameses
    - succoth-egypt
    - etham
    - pihahiroth
    - [29.8, 32.3]
    - [29.7, 32.8]
    - marah
    - elim
    - wilderness-of-sin
    - rephidim
    - mount-sinai

wilderness:
  title: Forty years in the wilderness
  bookId: NUM
  route:
    - mount-sinai
    - taberah
    - kibroth-hattaavah
    - hazeroth
    - paran
    - kadesh-barnea
    - mount-hor
    - punon
    - oboth
    - iye-abarim
    - dibon
    - plains-of-moab

ruth:
  title: Ruth’s journey
  bookId: RUT
  route: [moab, [31.6, 35.7], [31.82, 35.6], [31.82, 35.42], bethlehem]

tobias:
  title: Tobias and the angel
  bookId: TOB
  route: [nineveh, tigris, ecbatana, rages]

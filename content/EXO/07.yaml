title: The river turns red
story: Let my people go
intro: Pharaoh says he does not know the LORD. Two old brothers go back to the palace with a wooden rod.
talk: Pharaoh saw wonders and still would not listen. What does a hard heart feel like, and what helps yours to soften?

speeches: |
  1 Behold, I have | god | with authority
  9 When Pharaoh | god
  14 Pharaoh’s heart | god | gravely
  19 Tell Aaron | god | commanding

scenes:
  - from: 1
    title: Two old brothers
    event: true
    alt: Moses and Aaron, small and gray-bearded, walk up to the towering gate of Pharaoh’s palace.
    picture: |
      desert morning wide
      palace 60 middle size:1.15 focus
      obelisk 10 middle
      moses 30 walking holding:staff
      aaron 15 walking holding:staff
      egyptian-guard 78 left holding:spear
      egyptian-guard 92 left holding:spear
  - from: 8
    title: Serpents in the palace
    event: true
    alt: Aaron’s great serpent rears over the magicians’ little snakes before Pharaoh’s throne.
    picture: |
      palace
      throne 84 middle
      pharaoh on:throne left shielding amazed
      aaron 11 pointing stern
      rod-serpent 46 size:1.15 focus
      snake 74 left size:0.6 color:purple
      snake 90 left size:0.55 color:orange
  - from: 14
    title: The Nile is struck
    event: true
    alt: Aaron strikes the Nile with his rod and the whole river turns red, while Pharaoh stares from the bank.
    picture: |
      nile morning water:red
      red-river
      pharaoh 78 back left shielding size:1.3 y:64
      egyptian-guard 92 back left amazed size:1.2 y:64
      moses 10 stern
      aaron 35 working stern holding:staff focus y:97
      fish 88 rotate:180 y:84
      fish 64 rotate:170 y:74

echoes: |
  3 my signs and my wonders
  10 it became a serpent
  16 Let my people go

questions: |
  100 | 20 | What did the river of Egypt turn into when it was struck with the rod? | Blood | Milk | Ice | Sand
  200 | 12 | What did Aaron’s rod do to the magicians’ rods? | Swallowed them up | Set them on fire | Chased them away | Turned them to stone
  300 | 24 | What did the Egyptians do to find water in the first plague? | Dug around the river | Caught rain in jars | Sailed out to sea | Bought it in Midian
  400 | 7 | How old was Moses when he spoke to Pharaoh? | Eighty | Forty | Sixty | Ninety
  500 | 1 | God made Moses “as God to Pharaoh.” What did he say Aaron would be? | Moses’ prophet | Moses’ shield | Moses’ judge | Moses’ scribe

puzzleWords: |
  10 Aaron | His rod became a serpent in the palace

title: Curtains, boards and a veil
story: Plans for God’s tent
intro: God has shown Moses the ark, the table and the lamp stand. Now he describes the tent that will hold them.
talk: A beautiful veil marked off the most holy place. What in our church shows you that a place is holy?

speeches: |
  1 Moreover you | god | carefully

scenes:
  - from: 1
    title: Loops and golden clasps
    alt: Long curtains of blue, purple and scarlet hang side by side, joined by blue loops and golden clasps.
    picture: |
      desert morning
      clasped-curtains 50 focus
      yarn 14 y:99
      yarn 86 y:99
  - from: 15
    title: Boards standing tall
    alt: A row of tall golden boards stands in silver sockets, held by long bars, with Moses looking up at them.
    picture: |
      desert noon
      boards 62 size:1.35 focus
      moses 13 looking-up amazed size:0.85
      sparkles 70 y:22
  - from: 31
    title: The veil
    alt: A great veil woven with cherubim hangs on four golden pillars, with the lamp stand and the table before it.
    picture: |
      most-holy-place
      veil 50 size:1.15 y:86 focus
      lampstand 16 size:0.85 y:98
      showbread-table 83 size:0.85 y:98

echoes: |
  4 loops of blue
  28 from end to end
  34 the most holy place

questions: |
  100 | 1 | Which colors did God choose for the tabernacle’s curtains? | Blue, purple and scarlet | Black, gray and brown | Green, yellow and pink | Orange, tan and green
  200 | 33 | What was to separate the holy place from the most holy place? | A veil | A stone wall | An iron gate | A stream
  300 | 33 | What was to be kept inside the most holy place? | The ark of the covenant | The basin for washing | The table for the bread | The lamp stand of pure gold
  400 | 7 | What were the eleven curtains covering the tabernacle to be made of? | Goats’ hair | Camels’ skin | Lambs’ wool | Woven reeds
  500 | 35 | On which side of the tabernacle did God say to put the table? | North | South | East | West

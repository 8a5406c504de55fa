title: Curtains, boards and a veil
story: Plans for God’s tent
intro: God has shown Moses the ark, the table and the lamp stand. Now he describes the tent that will hold them.
talk: A beautiful veil marked off the most holy place. What in our church shows you that a place is holy?

speeches: |
  1 Moreover you | god | carefully

scenes:
  - from: 1
    title: Loops and golden clasps
    alt: In the cloud, Moses is shown curtains of blue, purple and scarlet, joined by blue loops and golden clasps.
    picture: |
      heavens morning
      mountain-vision
      clasped-curtains 54 size:0.8 y:72 focus
      moses 12 kneeling amazed size:0.62 y:91
  - from: 15
    title: Boards standing tall
    alt: In the cloud, Moses looks up at a row of tall golden boards standing in silver sockets, held by long bars.
    picture: |
      heavens noon
      mountain-vision right-ledge
      boards 46 size:1.2 y:80 focus
      moses 88 left pointing-up amazed size:0.62 y:91
  - from: 31
    title: The veil
    alt: In the cloud, Moses bows before a great veil woven with cherubim and hung on four golden pillars.
    picture: |
      most-holy-place
      mountain-vision
      veil 53 size:0.85 y:80 focus
      moses 12 praying peaceful size:0.62 y:91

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

title: Walk the land and write it down
story: A home for every tribe
intro: Five tribes have their land, but seven are still waiting. First the people find a resting place for God’s tent.
talk: Joshua asked the tribes how long they would put off what God had given them to do. What good thing have you been putting off?

speeches: |
  3 How long | joshua | urging them on
  8 Go walk | joshua | sending them off

scenes:
  - from: 1
    title: God’s tent at Shiloh
    event: true
    alt: Men hammer in the pegs of the Tent of Meeting among the green hills of Shiloh.
  - from: 8
    title: A book of seven portions
    event: true
    alt: Two surveyors show a great map of the land, divided into seven colors.
  - from: 11
    title: Benjamin in the middle
    alt: A small boy stands by Benjamin’s wolf banner, between Judah’s lion and Joseph’s ox.
  - from: 21
    title: Benjamin’s towns
    alt: From a rooftop a girl points out Benjamin’s towns, from Jericho’s palms to the walls of Jerusalem.

echoes: |
  1 the Tent of Meeting
  8 walk through the land
  12 The border went up

questions: |
  100 | 9 | What did Joshua’s surveyors write their description of the land in? | A book | The sand | Wet clay | Tree bark
  200 | 2 | How many tribes were still waiting for land when Joshua sent out the surveyors? | Seven | Two | Ten | Twelve
  300 | 1 | Where in Canaan did all Israel gather to set up the Tent of Meeting? | Shiloh | Jericho | Hebron | Bethlehem
  400 | 11 | Which tribe’s land lay between the children of Judah and the children of Joseph? | Benjamin | Asher | Naphtali | Reuben
  500 | 4 | How many men from each tribe did Joshua send to survey the land? | Three | One | Five | Ten

quotations: |
  8 Go walk through the land ... again to me

puzzleWords: |
  1 Shiloh | Where the Tent of Meeting was set up
  11 Benjamin | The tribe between Judah and Joseph

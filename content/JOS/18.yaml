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
    picture: |
      hills morning
      tabernacle 50 back size:1.25 focus
      glory-cloud 50 y:24
      man 22 working holding:hammer
      tent-peg 42
      levite 80 left kneeling happy holding:rope
  - from: 8
    title: A book of seven portions
    event: true
    alt: Two surveyors show a great map of the land, divided into seven colors.
    picture: |
      camp afternoon
      allotment-map 50 portions size:1.05 y:86 focus
      man 11 pointing happy size:0.9
      man 90 left happy holding:staff size:0.9
      pen-and-ink 60 y:97
  - from: 11
    title: Benjamin in the middle
    alt: A small boy stands by Benjamin’s wolf banner, between Judah’s lion and Joseph’s ox.
    picture: |
      hills noon
      banner 15 middle lion
      banner 85 middle ox
      banner 54 wolf size:1.1 focus
      boy 34 welcoming
      boundary-stone 12
      boundary-stone 86
  - from: 21
    title: Benjamin’s towns
    alt: A girl by Benjamin’s wolf banner points up at twenty-six little towns on the hills.
    picture: |
      desert morning
      town-hills twenty-six
      banner 12 wolf size:0.68 y:99
      girl 34 pointing-up joyful size:1.1 y:97 focus
      palm 88 size:0.5 y:99
      sheep 64 size:0.8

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

title: Towns and pastures for Levi
story: A home for every tribe
intro: The Levites serve at God’s tent and have no land of their own. But they need houses, and their animals need grass. Join in whenever you hear “with its pasture lands.”
talk: Every tribe gave up some towns so that God’s ministers could live nearby. How can our family help care for our priest and our church?

speeches: |
  2 The LORD | heads-of-the-levites | respectfully

scenes:
  - from: 1
    title: The Levites ask for homes
    event: true
    alt: A Levite brings his sheep and goat to old Joshua at Shiloh to ask for pasture.
    picture: |
      pasture morning
      tabernacle 60 far size:1.3
      levite 36 speaking focus
      joshua 85 old left welcoming
      sheep 14
      goat 60 size:0.85
  - from: 9
    title: Thirteen towns for the priests
    alt: A priest shows his little son thirteen towns on the green hills, with their sheep beside them.
    picture: |
      desert dawn
      town-hills thirteen
      priest 20 pointing-up happy size:0.78 y:98 focus
      boy 44 walking joyful color:white size:0.9 y:97
      lamb 62 walking y:96
      sheep 84 grazing size:0.8
  - from: 20
    title: Levites in every tribe
    alt: A Levite teaches children from a scroll while cows graze around the towns behind him.
    picture: |
      pasture afternoon
      village 52 far size:0.7
      village 84 far size:0.7
      cow 56 back grazing
      cow 84 back left grazing
      levite 22 sitting happy holding:scroll size:1.2 focus
      girl 58 left sitting happy
      boy 82 left sitting amazed
  - from: 34
    title: Forty-eight towns in all
    alt: A Levite with an ox wagon cheers below hills covered with forty-eight little towns.
    picture: |
      desert noon
      town-hills forty-eight
      cart 22 covered size:0.75 y:97 focus
      ox 54 walking size:0.62 y:97
      levite 82 left praising size:0.68 y:97
  - from: 43
    title: Every promise kept
    alt: A family rests under its own fig tree at sunset, with milk, honey and grapes.
    picture: |
      orchard sunset
      fig-tree 50 middle size:1.2
      man 18 sitting peaceful focus
      woman 82 left sitting happy
      girl 62 middle dancing
      milk 38
      honey 51
      grapes 64

echoes: |
  13 with its pasture lands
  22 four cities
  45 All came to pass

questions: |
  100 | 2 | Why did the Levites need pasture lands around their cities? | For their animals | For their games | For their boats | For their chariots
  200 | 45 | When the land was shared out, how many of God’s good promises had come to pass? | All of them | Half of them | A few of them | One of them
  300 | 2 | Where did the Levites come to ask Joshua for their cities? | Shiloh | Gilgal | Jericho | Bethel
  400 | 41 | How many cities did the Levites receive in all? | Forty-eight | Twenty-four | Thirty-one | Seventy-two
  500 | 19 | How many cities went to the priests, the children of Aaron? | Thirteen | Ten | Twelve | Sixteen

puzzleWords: |
  4 Aaron | The priests were his children
  7 Merari | This Levite family received twelve cities

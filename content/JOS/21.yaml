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
  - from: 9
    title: Thirteen towns for the priests
    alt: A priest and his little son arrive at the gate of Hebron with a lamb.
  - from: 20
    title: Levites in every tribe
    alt: A Levite teaches children from a scroll while cows graze around the towns behind him.
  - from: 34
    title: Forty-eight towns in all
    alt: A Levite family of Merari drives an ox wagon toward its new town, and a neighbor waves.
  - from: 43
    title: Every promise kept
    alt: A family rests under its own fig tree at sunset, with milk, honey and grapes.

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

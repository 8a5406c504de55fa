title: Every tenth lamb
story: Jubilee and promises
intro: A thankful person might promise God a donkey, a house, a field or a life of service. The last chapter of Leviticus tells how such promises are kept, often with a gift of silver.
talk: One lamb out of every ten was set apart for God. If you had ten coins, what good thing could you do with the tenth?
speeches: |
  2-8 Speak to the children ... | god | evenly
  9-15 If it is an animal ... | god | carefully
  16-25 If a man dedicates ... | god | fairly
  26-33 However the firstborn ... | god | solemnly
scenes:
  - from: 1
    title: A promise weighed in silver
    alt: A family lines up from baby to grandfather while a priest weighs silver on the scales.
    picture: |
      tabernacle-court afternoon
      table 66 size:0.9
      scales on:table size:1.3 focus
      priest 90 left speaking happy
      elder 8 happy holding:staff
      woman 25 cradling happy holding:baby
      boy 42 offering happy holding:coins
  - from: 9
    title: A donkey or a house
    alt: A farmer shows a priest the donkey and the house that he has promised to God.
    picture: |
      hills morning
      house 60 back size:1.4
      donkey 50 bare size:0.9 focus
      man 13 pointing happy
      priest 88 left thinking
  - from: 16
    title: A field of barley
    alt: A priest counts sacks of seed at the edge of a field of barley.
    picture: |
      field afternoon
      priest 18 pointing calm holding:scroll
      sack 44 open size:1.4 focus
      sack 60 size:1.3
      measure 52 y:99
      man 86 left offering happy holding:wheat
      boundary-stone 56 middle
  - from: 26
    title: Under the shepherd’s rod
    alt: Ten sheep line up to pass under a shepherd’s rod, and the tenth one sparkles.
    picture: |
      pasture morning wide
      shepherd 88 left pointing happy size:1.5
      staff 56 flying rotate:-90 y:57.3 size:1
      lamb 62 size:2.2 focus
      sparkles 62 y:70 size:0.7
      sheep 38 walking
      sheep 16 walking
      sheep 8 middle
      sheep 22 middle
      sheep 36 middle
      sheep 14 back left
      sheep 26 back left
      sheep 38 back left
      sheep 50 back left
echoes: |
  3 fifty shekels of silver
  17 the Year of Jubilee
  32 under the rod
questions: |
  100 | 3 | Which shiny metal was paid when a person had been promised to the LORD in a vow? | Silver | Iron | Tin | Copper
  200 | 32 | Which animal was holy to the LORD as the flock passed under the rod? | Every tenth one | Every second one | Every seventh one | Every twelfth one
  300 | 14 | Who decided the value of a house that was dedicated to the LORD? | The priest | The builder | The owner | The neighbors
  400 | 26 | Which animals could not be dedicated, because they already belonged to the LORD? | The firstborn | The spotted | The strongest | The twins
  500 | 25 | How many gerahs made one shekel of the sanctuary? | Twenty | Ten | Twelve | Fifty
puzzleWords: |
  34 Sinai | The mountain named in the last verse of Leviticus

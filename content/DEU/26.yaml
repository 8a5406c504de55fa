title: A basket of first fruits
story: Laws for good neighbors
intro: One day these desert wanderers will pick fruit from their very own trees. Moses tells them what to do with the first basketful, and what to say.
talk: Each farmer told the story of what God had done for his family. What would you put in your basket, and what story would you tell?
speeches: |
  1-11 It shall be ... | moses | thankfully
  12-15 When you have finished ... | moses | prayerfully
  16-19 Today the LORD ... | moses | proudly
scenes:
  - from: 1
    title: Put it in a basket
    alt: A family sets a huge basket of first fruits before the priest and the altar.
    picture: |
      tabernacle-court morning
      basket 50 fruit size:2.8 focus
      man 13 praising joyful
      girl 28 y:98 offering happy holding:grapes
      priest 87 left welcoming joyful
      bronze-altar 66 back
  - from: 12
    title: That they may eat and be filled
    alt: A Levite, a foreigner, a widow and an orphan eat at a full table while the farmer prays.
    picture: |
      street afternoon
      table 50 y:97 focus
      basket 44 on:table bread
      stew 58 on:table
      levite 12 seated happy
      stranger 36 middle happy holding:bread
      widow 62 middle left happy
      boy 74 left reaching joyful y:97
      man 89 left looking-up peaceful
  - from: 16
    title: God’s very own people
    alt: Moses blesses the people high on a hilltop, with a crown of honor shining in the golden light above them.
    picture: |
      summit sunset
      light 55 burst
      moses 14 blessing joyful
      crowd 62 several praising joyful size:0.85 focus
      crown 60 flying y:24 size:1.8
echoes: |
  2 put it in a basket
  15 bless your people
  19 a holy people
questions: |
  100 | 2 | In what did an Israelite carry the first fruit of his ground to God? | A basket | A wagon | A hat | A net
  200 | 4 | Who took the first fruits and set them down before the altar? | The priest | The king | The eldest son | The judge
  300 | 7 | In the first fruits prayer, what happened when Israel cried to the LORD in Egypt? | He heard their voice | He sent a rainbow | He hid his face | He gave them a king
  400 | 12 | Which year did Moses call “the year of tithing”? | The third | The first | The seventh | The tenth
  500 | 5 | The first fruits prayer begins, “My father was a” what “ready to perish”? | Syrian | Hittite | Midianite | Chaldean
puzzleWords: |
  5 Egypt | Where a few people became a great nation

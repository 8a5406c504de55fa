title: Micah’s homemade gods
story: No king in Israel
intro: The stories of the judges are over. The last chapters show how mixed up life became when people made up their own rules, beginning with some missing silver.
talk: Everyone did what was right in his own eyes. What would happen in a game if each player made up the rules?

speeches: |
  2 The eleven | micah-of-ephraim | owning up
  2 May the | mother-of-micah | relieved
  3 I most | mother-of-micah | grandly
  9 Where did | micah-of-ephraim | curious
  9 I am | levite-of-micah | politely
  10 Dwell with | micah-of-ephraim | eagerly
  13 Now I | micah-of-ephraim | pleased with himself

scenes:
  - from: 1
    title: The missing silver
    event: true
    alt: Micah hands a bag back to his astonished mother, beside a great heap of silver.
    picture: |
      house-interior close
      micah 22 offering sad holding:money-bag focus
      micahs-mother 80 left praising amazed
      coins 52 count:6 color:silver
  - from: 4
    title: An idol from the silversmith
    event: true
    alt: A silversmith hammers at his anvil, making a silver idol for Micah’s mother.
    picture: |
      street afternoon
      man 16 striking holding:hammer
      anvil 48 size:1.2
      idol on:anvil color:silver focus
      micahs-mother 84 left offering happy holding:coins
      brazier 68 middle
  - from: 7
    title: A priest for hire
    event: true
    alt: Outside his house Micah offers new clothes and coins to a young traveling Levite.
    picture: |
      hills morning
      house 50 back
      micah 18 offering happy focus
      tunic 38 flying y:68 size:0.7
      levite-of-micah 78 left happy holding:staff size:1.1
      coins 54
      bundle 92

echoes: |
  9 Where did you come from
  10 a suit of clothing

questions: |
  100 | 2 | What had Micah of Ephraim taken that he later gave back? | Silver | Sheep | Bread | Sandals
  200 | 3 | To whom did Micah of Ephraim give back what he had taken? | His mother | His brother | His neighbor | His uncle
  300 | 6 | In Micah’s days, when Israel had no king, what did everyone do? | What was right in his own eyes | What the high priest commanded | What was written in the law | What the elders had decided
  400 | 9 | Which town did the young Levite who became Micah’s priest come from? | Bethlehem | Shiloh | Hebron | Shechem
  500 | 10 | How many pieces of money a year did Micah offer his priest? | Ten | Thirty | Fifty | Seventy

quotations: |
  9 I am looking for a place to live

puzzleWords: |
  1 Micah | He gave back his mother’s silver

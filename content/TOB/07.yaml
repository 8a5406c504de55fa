title: Welcome to Raguel’s house
story: Tobias and the angel
intro: Tobias has heard about Sarah, and loves her already. Now the travelers reach her father’s door.
talk: Raguel could tell whose son Tobias was just by looking at him. In what ways are you like someone in your family?

speeches: |
  2 This young man | raguel | surprised
  3 Where are you | raguel | curious
  3 We are of | tobias+raphael
  4 Do you know | raguel | eagerly
  4 We know him | tobias+raphael
  4 Is he in | raguel
  5 He is both | tobias+raphael
  5 He is my | tobias | proudly
  7 You are the | raguel | with happy tears
  8 Brother Azarias | tobias | eager to ask
  9 Eat, drink | raguel | kind but uneasy
  11 I will taste | tobias | firmly
  12 Take her to | raguel | giving in
  13 Behold, take | raguel | solemnly
  16 Sister, prepare | raguel
  16 Be comforted | edna | tenderly

scenes:
  - from: 1
    title: He is my father!
    event: true
    alt: At his door, Raguel hugs Tobias, while Edna, the guide and the dog look on.
    picture: |
      street afternoon medium
      doorway 84 middle open
      tobias 42 embracing happy
      raguel 58 left embracing joyful focus
      edna 85 left amazed
      raphael 14 happy holding:staff
      dog 28 size:0.8
  - from: 9
    title: Sarah’s hand
    event: true
    alt: Raguel blesses Tobias and Sarah as they hold out their hands to each other over the marriage contract.
    picture: |
      hall sunset
      raguel 50 middle praising happy size:1.2
      tobias 22 offering happy size:1.1 y:95
      sarah-of-ecbatana 78 left offering happy size:1.1 y:95 focus
      table 50 size:0.8 y:99
      scroll on:table size:1.6
      flower-garlands

echoes: |
  5 He is my father
  9 Eat, drink, and make merry

questions: |
  100 | 13 | Whom did Raguel give to Tobias to be his wife? | Sarah | Ruth | Rachel | Miriam
  200 | 6 | What did Raguel do when he learned that Tobias was Tobit’s son? | He sprang up and kissed him | He frowned and shut the door | He sat back and laughed at him | He asked him for some proof
  300 | 2 | What was the name of Raguel’s wife? | Edna | Anna | Deborah | Naomi
  400 | 11 | What did Tobias refuse to do until the marriage was agreed? | Taste anything | Sit down | Go to sleep | Unload his bags
  500 | 14 | What did Raguel do just before the family began the wedding supper? | Wrote a contract and sealed it | Gave Tobias a ring | Sent a messenger to Nineveh | Called the elders of the city

quotations: |
  2 This young man ...
  16 Be comforted, my child ... your sorrow

puzzleWords: |
  2 Raguel | Sarah’s father
  2 Edna | Sarah’s mother

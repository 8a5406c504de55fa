title: Counting the days
story: Tobias comes home
intro: In Ecbatana everyone is feasting. Back in Nineveh, Tobit and Anna know nothing of the wedding, and their son is late.
talk: Anna watched the road every day. What helps you when you have to wait for someone you love?

speeches: |
  2 Is he perchance | tobit | worried
  4 The child has | anna | in despair
  5 I care about | anna | wailing
  6 Hold your peace | tobit | trying to comfort her
  7 Hold your peace | anna | sharply
  7 Send me away | tobias | earnestly
  8 Stay with me | raguel | coaxing
  9 No. Send me | tobias | firmly
  11 The God of | raguel | blessing them
  12 Honor your | raguel | saying goodbye
  12 May the Lord of heaven ... | edna | lovingly

scenes:
  - from: 1
    title: Anna watches the road
    event: true
    alt: At sunset, Anna weeps beside an empty road, while blind Tobit waits by a wall marked with a line for every day.
    picture: |
      road sunset
      tally-wall 24 y:90
      tobit 11 thinking blind y:96
      anna 74 weeping size:1.2 y:96 focus
  - from: 8
    title: Goodbye to Ecbatana
    event: true
    alt: Sarah rides away on a camel with Tobias and their sheep, while Raguel and Edna bless them.
    picture: |
      city-gate morning wide
      camel 64 saddled walking size:1.2
      sarah-of-ecbatana on:camel waving happy focus
      tobias 90 walking happy size:1.1
      raguel 28 blessing sad size:1.1
      edna 11 waving crying size:1.1
      sheep 46

echoes: |
  6 Don’t worry
  11 he blessed them

questions: |
  100 | 1 | What did Tobit count while he waited for his son? | The days | The sheep | The stars | The coins
  200 | 7 | Where did Anna go every day while Tobias was away? | Out to the road | Up onto the city wall | Down to the river | Into the marketplace
  300 | 10 | How much of his goods did Raguel give to Tobias when he left? | Half | A tenth | A third | All
  400 | 12 | Whom did Raguel tell Sarah to honor in her new home? | Her husband’s parents | Her new king and queen | Her priests and Levites | Her nearest neighbors
  500 | 5 | What did Anna call Tobias as she wept for him? | The light of my eyes | The crown of my head | The joy of my house | The lamb of my flock

quotations: |
  5 I care about nothing ...
  9 Send me away ...

puzzleWords: |
  7 Tobias | He begged to go home to his parents

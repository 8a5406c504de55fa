title: Jacob slips away
story: Jacob and Laban
intro: Jacob has worked for Laban for twenty years, and Laban has stopped smiling at him. God says that it is time to go home.
talk: Jacob and Laban were both angry, but they talked, made a promise and ate together. What helps us make peace after an argument?

speeches: |
  1 Jacob has | sons-of-laban | grumbling
  3 Return to | god | reassuring
  5 I see | jacob | in a low voice
  14 Is there | rachel+leah | agreeing
  24 Be careful | god | warning him
  26 What have | laban | scolding
  31 Because I | jacob | honestly
  35 Don’t let | rachel | hiding something
  36 What is | jacob | angrily
  43 The daughters | laban | giving in
  46 Gather stones | jacob | calling out
  48 This heap | laban | solemnly
  49 The LORD watch | laban
  51 See this | laban | pointing

scenes:
  - from: 1
    title: A secret meeting in the field
    event: true
    alt: Among his spotted goats, Jacob tells Rachel and Leah his plan to leave by camel, while Laban frowns far away.
    picture: |
      pasture sunset
      laban 90 back left refusing angry y:64
      jacob 16 speaking worried y:84 focus
      rachel 46 left thinking y:84
      leah 66 left standing worried y:84
      goat 26 streaked grazing size:0.85 y:99
      goat 56 speckled size:0.75 y:99
      goat 84 left speckled y:96
      dream 42 size:0.75 y:17
      signpost in:dream
      camel in:dream loaded walking
  - from: 17
    title: Across the river
    event: true
    alt: Jacob hurries along a wide river, ahead of the camels that carry Rachel and Leah.
    picture: |
      river dawn wide
      camel 19 walking
      leah on:camel riding
      camel 56 walking focus
      rachel on:camel riding
      jacob 86 running worried size:1.15
      goat 36 speckled walking y:100 size:0.7
      lamb 72 dark walking y:100 size:0.8
  - from: 25
    title: Laban searches the tents
    event: true
    alt: Laban hunts through jars and baskets in a tent while Rachel sits on a camel’s saddle that hides his little idols.
    picture: |
      tent-interior
      chest 50 middle open
      laban 20 gleaning angry
      jar 44 rotate:80
      basket 30 y:100
      saddle 76 left size:1.8
      rachel on:saddle sitting sly size:0.6 focus
      household-idols 88 y:97 size:1.1
  - from: 36
    title: Twenty years of work
    alt: Jacob guards Laban’s sheep under a burning sun on one side, and holds a lamb in the frosty night on the other.
    picture: |
      void
      heat-and-frost
      ornate-sun 24 y:20 size:1.1
      jacob 18 standing tired holding:crook focus
      sheep 36 left lying y:97 size:0.8
      jacob 76 left cradling tired holding:lamb
      sheep 88 left lying y:98 size:0.7
  - from: 43
    title: A heap of stones
    event: true
    alt: Jacob and Laban raise their hands in a promise on either side of a big heap of stones and a pillar.
    picture: |
      summit sunset
      standing-stone 64 middle size:1.1
      stone-heap 46 size:0.85 focus
      jacob 15 waving calm
      laban 86 left waving calm
      bread 32 y:99

notes: |
  35 | bodily | Rachel tells her father that she cannot stand up just now, and he never finds his idols.

echoes: |
  3 I will be with you
  17 on the camels
  27 with tambourine and with harp
  46 Gather stones

questions: |
  100 | 17 | On which animals did Jacob’s wives and sons ride away from Laban? | Camels | Horses | Oxen | Elephants
  200 | 46 | What did Jacob’s relatives pile in a heap when he made peace with Laban? | Stones | Sticks | Coins | Blankets
  300 | 34 | Where did Rachel hide her father’s idols, the teraphim? | In the camel’s saddle | In a water jar | In a sack of grain | In a baby’s cradle
  400 | 41 | How many years in all did Jacob spend in Laban’s house? | Twenty | Seven | Fourteen | Forty
  500 | 47 | What did Jacob call the heap that Laban called Jegar Sahadutha? | Galeed | Gilgal | Peniel | Mahanaim

quotations: |
  49 The LORD watch between me and you ... from another
  41 you have changed my wages ten times

puzzleWords: |
  2 Laban | Jacob’s tricky uncle
  21 Gilead | The mountain where Laban caught up with Jacob

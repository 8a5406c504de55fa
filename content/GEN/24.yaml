title: Rebekah at the well
story: Abraham and Isaac
intro: Abraham is very old, and Isaac has no wife. So Abraham calls his most trusted servant and sends him on a long journey.
talk: Rebekah was asked for one drink, and she watered all the camels too. What is one way that you could do more than you are asked?

speeches: |
  2 Please put | abraham | old and serious
  5 What if | servant-of-abraham | worried
  6 Beware that | abraham | firmly
  12 LORD, the God | servant-of-abraham | praying
  17 Please give | servant-of-abraham | thirsty
  18 Drink, my | rebekah | kindly
  19 I will also | rebekah | cheerfully
  23 Whose daughter | servant-of-abraham | hopefully
  24 I am the | rebekah
  25 We have | rebekah | welcoming him
  27 Blessed be | servant-of-abraham | thankful
  30 This is what | rebekah | excited
  31 Come in | laban | with open arms
  33 I will not | servant-of-abraham | politely
  33 Speak on | laban
  34 I am Abraham’s | servant-of-abraham | telling his story
  50 The thing | laban+bethuel | amazed
  54 Send me | servant-of-abraham
  55 Let the young | laban+mother-of-rebekah | pleading
  56 Don’t hinder | servant-of-abraham | eager to go
  57 We will call | laban+mother-of-rebekah
  58 Will you go | laban+mother-of-rebekah | gently
  58 I will go | rebekah | bravely
  60 Our sister | laban+mother-of-rebekah | blessing her
  65 Who is | rebekah | curious
  65 It is my | servant-of-abraham | smiling

scenes:
  - from: 1
    title: Ten camels set out
    event: true
    alt: Old Abraham waves from his tent as his servant leads ten camels away over the hills.
    picture: |
      pasture noon wide
      tent 6 back
      camel 30 loaded walking y:62 size:0.42
      camel 45 loaded walking y:62 size:0.42
      camel 60 loaded walking y:62 size:0.42
      camel 75 loaded walking y:62 size:0.42
      camel 90 loaded walking y:62 size:0.42
      camel 32 loaded walking y:77 size:0.5
      camel 50 loaded walking y:77 size:0.5
      camel 68 loaded walking y:77 size:0.5
      camel 86 loaded walking y:77 size:0.5
      abraham 12 waving size:1.3 y:95
      camel 48 loaded walking y:99 size:0.72 focus
      eliezer 74 walking holding:staff y:99 size:0.8
  - from: 11
    title: Water for the camels
    event: true
    alt: At the well in the evening, Rebekah pours her pitcher into a trough for thirsty camels while the servant watches.
    picture: |
      well sunset
      camel 86 middle left
      eliezer 8 middle thinking amazed
      camel 84 left kneeling size:0.8 y:97
      trough 50 y:97
      rebekah 26 pouring happy holding:pitcher y:96 focus
      poured-stream 49 y:78
  - from: 22
    title: A ring and two bracelets
    event: true
    alt: The servant holds out a shining gold ring and two bracelets to a surprised Rebekah as Laban comes running.
    picture: |
      well dusk close
      laban 92 back left running amazed size:0.9
      eliezer 17 offering happy
      glow 46 y:76 size:0.6
      bracelets 45 flying y:62 size:1.4 focus
      ring 46 flying y:49 size:0.8
      rebekah 70 left speaking amazed
  - from: 34
    title: The servant’s story
    event: true
    alt: With supper untouched on the table, the servant tells Rebekah’s family about the well and the camels.
    picture: |
      house-interior night
      eliezer 17 speaking happy focus
      dream 62
      well in:dream
      rebekah in:dream balancing
      camel in:dream left
      laban 70 left sitting amazed
      bethuel 89 left sitting
      table 46 size:0.9
      stew on:table 41
      bread on:table 53
  - from: 50
    title: I will go
    event: true
    alt: Rebekah rides away on a camel while her mother and brother wave goodbye from their house.
    picture: |
      road wide
      house 14 back size:1.3
      woman 10 waving crying size:1.15
      laban 27 waving size:1.15
      camel 60 walking size:1.3
      rebekah on:camel left waving joyful focus
      eliezer 91 walking happy size:1.1
  - from: 62
    title: Camels in the evening
    event: true
    alt: In a field at sunset, Isaac walks to meet Rebekah, who has climbed down from her camel.
    picture: |
      field sunset
      camel 16 middle size:0.85
      rebekah 43 walking happy focus
      isaac 78 left welcoming joyful

echoes: |
  7 he will send his angel
  18 Drink, my lord
  31 Come in
  35 silver and gold
  58 I will go
  63 there were camels coming

questions: |
  100 | 20 | For which animals did Rebekah draw water at the well? | Camels | Horses | Sheep | Elephants
  200 | 4 | What did Abraham send his servant to find for Isaac? | A wife | A well | A field | A teacher
  300 | 22 | What golden gifts did Abraham’s servant bring out at the well? | A ring and two bracelets | A crown and a necklace | A cup and two bowls | A comb and a mirror
  400 | 29 | Who was Rebekah’s brother, who ran out to the spring? | Laban | Bethuel | Nahor | Lot
  500 | 63 | What had Isaac gone out to the field to do when Rebekah arrived? | To meditate | To hunt | To plow | To count his sheep

quotations: |
  19 I will also draw for your camels ... finished drinking
  33 I will not eat until I have told my message

puzzleWords: |
  15 Rebekah | She drew water for ten thirsty camels

title: Where you go, I will go
story: Ruth
intro: Israel has no king yet, and Bethlehem has no bread. One hungry family packs up and leaves for a foreign land.
talk: Ruth stayed with Naomi when Naomi was sad and had nothing to give her. Who has stayed beside you on a hard day?

speeches: |
  8 Go, return | naomi | tenderly
  10 No, but | ruth+orpah | through tears
  11 Go back | naomi | sadly
  15 Behold, your | naomi | urging her
  16 Don’t urge | ruth | determined
  19 Is this | women-of-bethlehem | excited
  20 Don’t call | naomi | bitterly

scenes:
  - from: 1
    title: No bread in Bethlehem
    event: true
    alt: Elimelech, Naomi and their two hungry boys walk with a loaded donkey across dry fields under a hot sun.
    picture: |
      plowed-field noon drought medium
      naomi 56 walking sad adult focus
      elimelech 80 walking worried holding:staff
      donkey 22 middle loaded walking
      mahlon 36 walking child sad holding:bowl
      chilion 14 walking child tired
  - from: 6
    title: Ruth will not leave
    event: true
    alt: On the road, Ruth holds Naomi tight while Orpah walks away weeping.
    picture: |
      road sunset clear close
      naomi 77 left embracing crying
      ruth 53 embracing peaceful focus
      orpah 18 middle left weeping
      glow 65 back size:1.9 y:88
      barley-border
  - from: 19
    title: Home at harvest time
    event: true
    alt: At barley harvest, women at the gate of Bethlehem stare in surprise as a sad Naomi arrives with Ruth.
    picture: |
      city-gate afternoon
      ruth 20 carrying holding:bundle
      naomi 38 walking sad holding:staff focus
      woman 66 left pointing amazed color:orange
      woman 83 left balancing amazed holding:sheaf color:green
      barley-border

echoes: |
  6 giving them bread
  16 I will go
  19 Is this Naomi

questions: |
  100 | 14 | Who stayed with Naomi when Orpah kissed her goodbye? | Ruth | Sarah | Miriam | Rachel
  200 | 1 | Why did Naomi’s family leave Bethlehem? | There was a famine | There was a flood | There was a war | There was a fire
  300 | 1 | To which country did Naomi’s family move? | Moab | Egypt | Edom | Midian
  400 | 22 | Which harvest was beginning when Naomi came back to Bethlehem? | Barley | Wheat | Grape | Olive
  500 | 20 | What did Naomi ask to be called when she came home? | Mara | Orpah | Milcah | Tamar

quotations: |
  16 where you go ... I will stay
  21 I went out full ... empty

puzzleWords: |
  2 Naomi | She came home to Bethlehem with empty hands
  4 Orpah | She kissed her mother-in-law goodbye
  1 Moab | The country where Ruth grew up

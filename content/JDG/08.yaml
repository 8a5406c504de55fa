title: Gideon will not be king
story: Gideon
intro: The Midianites are running, and Gideon’s three hundred are close behind. But not everyone in Israel is cheering.
talk: Gideon calmed angry people with a kind answer. What could you say the next time someone is upset with you?

speeches: |
  1 Why have | men-of-ephraim | offended
  2 What have | gideon | soothing them
  5 Please give | gideon | worn out
  6 Are the | princes-of-succoth | sneering
  7 Therefore when | gideon | angrily
  9 When I | gideon | warning them
  15 See Zebah | gideon | sternly
  18 What kind | gideon | quietly
  18 They were | zebah+zalmunna
  19 They were | gideon | grieving
  20 Get up | gideon
  21 You rise | zebah+zalmunna | proudly
  22 Rule over | israelites | eagerly
  23 I will | gideon | firmly
  24 I do | gideon
  25 We will | israelites | gladly

scenes:
  - from: 1
    title: A gentle answer
    event: true
    alt: Gideon holds out a big bunch of grapes to calm an angry man of Ephraim.
    picture: |
      vineyard morning close
      gideon 20 armored offering happy
      grapes 46 flying y:52 size:1.5 focus
      man-of-ephraim 80 left refusing angry
  - from: 4
    title: Tired, hungry and turned away
    event: true
    alt: Below a tower, a prince keeps his basket of bread from Gideon’s weary men.
    picture: |
      desert noon
      tower 84 middle size:0.85
      gideon 38 armored offering tired focus
      soldier 13 sitting tired
      merchant 68 left refusing
      basket 88 bread size:1.4
  - from: 10
    title: Two kings are caught
    event: true
    alt: Gideon marches the two kings of Midian and their camel back across the desert, their crowns in the sand.
    picture: |
      desert sunset
      camel 78 middle saddled walking
      zebah 38 walking sad
      zalmunna 60 walking sad
      gideon 15 armored walking stern focus
      crown 80
      crown 90 rotate:30
  - from: 22
    title: No crown for Gideon
    event: true
    alt: Gideon refuses a crown and points to heaven, beside a cloak heaped with golden earrings.
    picture: |
      street morning
      man 18 offering happy holding:crown
      gideon 78 left pointing-up focus
      cloth 48 color:purple size:1.8
      earrings 48 count:6 y:91
      light 60
  - from: 28
    title: Forty quiet years
    event: true
    alt: Old Gideon sits outside his house, surrounded by a great many children.
    picture: |
      pasture afternoon
      house 50 back
      stool 50
      gideon on:stool old welcoming focus
      crowd 20 middle children several waving
      crowd 80 middle children several left dancing
      boy 18 sitting happy
      boy 82 left sitting happy

notes: |
  7 | violent | Gideon warns the leaders of Succoth that he will punish them.
  16-17 | violent | Gideon harshly punishes the two towns that would not help.
  20-21 | violent | Gideon puts the two kings of Midian to death.
  27 | sexual | Gideon makes the gold into an ephod, like a priest’s, and the people wrongly treat it as an idol.
  33 | sexual | As soon as Gideon has died, the people are unfaithful to God again and follow the Baals.

echoes: |
  4 faint, yet pursuing
  23 The LORD shall rule
  28 The land had rest

questions: |
  100 | 5 | What did Gideon ask the men of Succoth to give his tired soldiers? | Bread | Horses | Blankets | Sandals
  200 | 23 | When Israel asked Gideon to be their ruler, who did he say would rule them? | The LORD | His son | The priest | The elders
  300 | 24 | What did Gideon ask each man to give him from the plunder? | Earrings | Swords | Camels | Cloaks
  400 | 12 | Which two kings of Midian did Gideon capture? | Zebah and Zalmunna | Oreb and Zeeb | Sihon and Og | Evi and Rekem
  500 | 14 | How many princes and elders of Succoth did a young man describe for Gideon? | Seventy-seven | Twenty-four | Thirty-three | Ninety-nine

quotations: |
  23 I will not rule over you ... my son rule over you

puzzleWords: |
  5 Succoth | The town that would not share its bread
  8 Penuel | The town with a tower that turned Gideon away

title: Homes toward the sunrise
story: Sharing out the land
intro: Joshua has grown old, and the tribes are waiting for their homes. There were no printed maps, so the land is drawn in words. Listen for rivers, mountains and a sea.
talk: The tribe of Levi got no land, because God himself was their share. What do you have that is better than anything you can own?

speeches: |
  1 You are | god | kindly

scenes:
  - from: 1
    title: Much land still to go
    alt: From a mountaintop, white-haired Joshua looks toward the cedars of Lebanon in a stream of light.
    picture: |
      summit afternoon
      joshua 24 old looking-up holding:staff focus
      light 40
      cedar 66 middle size:0.8
      cedar 88 size:0.7
  - from: 8
    title: Levi’s special share
    alt: A Levite lifts his hands beside the altar fire, with the hills and villages of other tribes far behind.
    picture: |
      hills sunset
      village 84 far size:0.7
      bronze-altar 60 burning
      levite 20 praising focus
      glow 20
      smoke on:bronze-altar
  - from: 15
    title: Reuben’s high plain
    alt: A shepherd girl and her sheep rest under Reuben’s banner, below the slopes of Pisgah.
    picture: |
      pasture morning
      mountain 62 far size:1.3
      banner 18 waves
      girl 46 sitting happy holding:crook size:1.3 focus
      sheep 76 left lying
      sheep 74 middle grazing count:2
  - from: 24
    title: Gad’s riverbank and Bashan
    alt: Gad’s tent banner and Manasseh’s banner fly by the Jordan, with the cattle and oaks of Bashan.
    picture: |
      river afternoon
      oak 50 back
      banner 15 tents
      banner 85 grain
      cow 50 fat grazing focus
      bull 30 back
      cow 70 back left

echoes: |
  1 very much land
  11 all Mount Hermon
  20 the slopes of Pisgah
  30 sixty cities

questions: |
  100 | 1 | When much land was still left to share, what did God say that Joshua had become? | Old | Rich | Lazy | Proud
  200 | 15 | Who gave the tribe of Reuben its land east of the Jordan? | Moses | Aaron | Caleb | Abraham
  300 | 33 | Which tribe was given no land, because the LORD was its inheritance? | Levi | Gad | Judah | Dan
  400 | 3 | How many lords of the Philistines did God name to Joshua? | Five | Three | Seven | Ten
  500 | 30 | How many cities in Bashan, the villages of Jair, went to half of Manasseh? | Sixty | Twenty | Forty | Ninety

quotations: |
  1 You are old ... to be possessed

puzzleWords: |
  14 Levi | The tribe whose inheritance was the LORD
  15 Reuben | This tribe’s home was the plain by Medeba
